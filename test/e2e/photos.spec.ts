import { expect, type Page, test } from '@playwright/test';

import { openApp, pressButton, selectChoice } from './support/app';
import { expectProblemText, pickPhoto, readProblemPhoto } from './support/capture';

const PRINTED_TEXT = 'Solve for x: 3x + 7 = 22';

test.beforeEach(({ page }) => openApp(page));

async function readSavedPhoto(page: Page) {
  await selectChoice(page, 'Math');
  await pressButton(page, 'Save');
  await pressButton(page, /Solve for x/);
  return readProblemPhoto(page);
}

test('a photo with EXIF rotation is saved upright, at 2000 pixels', async ({ page }) => {
  await pickPhoto(page, 'equation-exif-6.jpg');

  await pressButton(page, 'Continue');

  await expectProblemText(page, PRINTED_TEXT);
  expect(await readSavedPhoto(page)).toMatchObject({ width: 2000, height: 509 });
});

test('the crop of a photo with EXIF rotation matches its preview', async ({ page }) => {
  await pickPhoto(page, 'equation-exif-6.jpg');
  const preview = page.getByAltText('Your photo');
  await expect(preview).toBeVisible();
  const { x, y, width, height } = (await preview.boundingBox())!;

  // The printed line lies in the top left 45% by 40%, and the handwriting lies below it.
  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.45, y + height * 0.4, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Continue');

  await expectProblemText(page, PRINTED_TEXT);
  const photo = await readProblemPhoto(page);
  expect(photo.width / 4032).toBeCloseTo(0.45);
  expect(photo.height / 1027).toBeCloseTo(0.4);
});

test('a transparent image is saved as text on white', async ({ page }) => {
  await pickPhoto(page, 'equation-transparent.png');

  await pressButton(page, 'Continue');

  await expectProblemText(page, PRINTED_TEXT);
  expect((await readSavedPhoto(page)).cornerColor).toEqual([255, 255, 255, 255]);
});
