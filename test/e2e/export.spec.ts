import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';
import { unzipSync } from 'fflate';

import { openApp, pressButton, runDevAction, selectChoice } from './support/app';
import { pickPhoto, saveDraft, saveTypedMistake } from './support/capture';
import { printPdfPages } from './support/pdf';

async function saveTallPhoto(page: Page) {
  await pickPhoto(page, 'marked-page.jpg');
  await pressButton(page, 'Continue');
  await saveDraft(page, 'Label the diagram');
}

/** Exports three mistakes, and prints the document that the preview passes to the print dialog. */
async function exportPdfPages(page: Page) {
  await pressButton(page, 'Export 3 mistakes');
  const html = await page
    .locator('#print-frame')
    .evaluate(async (frame: HTMLIFrameElement) => (await fetch(frame.src)).text());
  return printPdfPages(page, html);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await runDevAction(page, 'Subscribe');
});

test('the PDF of a subject with three mistakes has exactly those entries, as typed', async ({
  page,
}) => {
  await saveTypedMistake(page, 'Prove p<q and r>s & t', 'Math');
  await saveTypedMistake(page, 'Prove F = ma', 'Physics');
  await saveTypedMistake(page, 'Prove # 2*3*4 = 24', 'Math');
  await saveTypedMistake(page, 'Prove $\\frac{1}{$', 'Math');
  await pressButton(page, 'Export');
  await selectChoice(page, 'Subject');
  await selectChoice(page, 'Math');

  const pdfText = (await exportPdfPages(page)).map(({ text }) => text).join('\n');

  expect(pdfText.match(/^\d+\. \w+|Prove .*/gm)).toEqual([
    '1. Math',
    'Prove p<q and r>s & t',
    '2. Math',
    'Prove # 2*3*4 = 24',
    '3. Math',
    'Prove $\\frac{1}{$',
  ]);
});

for (const { layout, expectedImageCounts } of [
  { layout: 'Notebook', expectedImageCounts: [1, 1, 1] },
  // The fourth page has the answers.
  { layout: 'Practice sheet', expectedImageCounts: [1, 1, 1, 0] },
]) {
  test(`${layout} prints three tall photos with no split image and no blank page`, async ({
    page,
  }) => {
    for (let index = 0; index < 3; index += 1) await saveTallPhoto(page);
    await pressButton(page, 'Export');
    await selectChoice(page, new RegExp(`^${layout}`));

    const pdfPages = await exportPdfPages(page);

    expect(pdfPages.map(({ imageCount }) => imageCount)).toEqual(expectedImageCounts);
  });
}

test('Markdown with images downloads as a zip file', async ({ page }) => {
  await saveTallPhoto(page);
  await pressButton(page, 'Export');
  await selectChoice(page, 'Markdown');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export 1 mistake');

  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toEqual([
    'images/1-problem.jpg',
    expect.stringMatching(/^Errata All mistakes .+\.md$/),
  ]);
});
