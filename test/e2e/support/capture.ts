import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { pressButton, selectChoice } from './app';
import { createLaunchOptions } from './chromium';

const HAVE_ENOUGH_DATA = 4;

const getPhotoPath = (fileName: string) => path.join(__dirname, '../../photos', fileName);

/** Options for `test.use` with which Chromium's camera shows a photo of test/photos. */
export function createCameraOptions(fileName: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'errata-camera-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  // A JPEG is a one-frame MJPEG video, but Chromium goes by the extension.
  const videoPath = path.join(directory, 'photo.mjpeg');
  copyFileSync(getPhotoPath(fileName), videoPath);
  return {
    permissions: ['camera'],
    launchOptions: createLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  };
}

export async function openCamera(page: Page) {
  await pressButton(page, 'Add a mistake');
  await pressButton(page, 'Camera');
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
}

/** Goes from the list to the crop screen through the camera. */
export async function takePhoto(page: Page) {
  await openCamera(page);
  await pressButton(page, 'Take photo');
}

/** Goes from the list to the crop screen with a photo of test/photos. */
export async function pickPhoto(page: Page, fileName: string) {
  await pressButton(page, 'Add a mistake');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photos');
  await (await fileChooser).setFiles(getPhotoPath(fileName));
}

export function getProblemField(page: Page) {
  return page.getByRole('textbox', { name: 'Problem' });
}

/** Fills in and saves the editor, which must be open. */
export async function saveDraft(page: Page, problemText: string, subjectName = 'Math') {
  await getProblemField(page).fill(problemText);
  await selectChoice(page, subjectName);
  await pressButton(page, 'Save');
}

export async function saveTypedMistake(page: Page, problemText: string, subjectName?: string) {
  await pressButton(page, 'Add a mistake');
  await pressButton(page, 'Type it');
  await saveDraft(page, problemText, subjectName);
}

/** Ignores whitespace, which recognition does not reproduce exactly. */
export async function expectProblemText(page: Page, expectedText: string) {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  await expect
    .poll(async () => removeWhitespace(await getProblemField(page).inputValue()))
    .toBe(removeWhitespace(expectedText));
}

/** Decodes the problem's photo, and returns its size and the RGBA color of its top left pixel. */
export function readProblemPhoto(page: Page) {
  return page
    .getByAltText('Photo of the problem')
    .filter({ visible: true })
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(image, 0, 0);
      return {
        width: image.naturalWidth,
        height: image.naturalHeight,
        cornerColor: [...context.getImageData(0, 0, 1, 1).data],
      };
    });
}
