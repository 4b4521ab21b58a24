import { expect, test } from '@playwright/test';

import { getVisibleText, openApp, pressButton, selectChoice } from './support/app';
import { createCameraOptions, getProblemField, takePhoto } from './support/capture';

/** Each pattern ends at the last printed word; the handwriting follows it on the page. */
const WRONG_PROBLEMS = [
  { number: 2, textPattern: /^A jacket costs \$80.*\nWhat is the sale price\?$/ },
  { number: 4, textPattern: /^Solve the inequality .*19\.$/ },
  { number: 5, textPattern: /^A line passes through.*Write its equation\.$/s },
];

test.use(createCameraOptions('marked-page.jpg'));

let tapCount: number;

test.beforeEach(async ({ page }) => {
  tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript(`addEventListener('pointerdown', () => countTap(), true)`);
  await openApp(page);
  await takePhoto(page);
  await selectChoice(page, 'Split page');
});

test('three of five problems are saved in 12 taps, without their handwriting', async ({ page }) => {
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  for (const { number } of WRONG_PROBLEMS) {
    await page.getByRole('checkbox', { name: `Problem ${number}` }).click();
  }
  await pressButton(page, 'Continue with 3');
  await selectChoice(page, 'Math');

  for (const { textPattern } of WRONG_PROBLEMS) {
    await expect(getProblemField(page)).toHaveValue(textPattern);
    await expect(page.getByRole('button', { name: 'Remove cover 1' })).toBeVisible();
    await pressButton(page, 'Save');
  }

  await expect(getVisibleText(page, /^Tomorrow$/)).toHaveCount(3);
  expect(tapCount).toBe(12);
});

test('one tap restores the covered handwriting to the text', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Problem 4' }).click();
  await pressButton(page, 'Continue with 1');

  await pressButton(page, 'Use the full recognized text');

  await expect(getProblemField(page)).toHaveValue(/^4\. Solve the inequality .*\n.*flip the/);
});

test('dragging an edge resizes and selects a region', async ({ page }) => {
  const region = page.getByRole('checkbox', { name: 'Problem 2' });
  const { x, y, width, height } = (await region.boundingBox())!;

  await page.mouse.move(x + width - 15, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 75, y + height / 2, { steps: 30 });
  await page.mouse.up();

  await expect(region).toBeChecked();
  expect((await region.boundingBox())!.width).toBeCloseTo(width - 60, 0);
});
