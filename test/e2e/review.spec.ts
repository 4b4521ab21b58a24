import { expect, test } from '@playwright/test';

import { getVisibleText, openApp, openTab, pressButton, runDevAction } from './support/app';

/** Each press lasts `delay` milliseconds, so the second one can reach the next footer. */
const DOUBLE_TAP = { delay: 80 };

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await runDevAction(page, 'Load sample notebook');
  await openTab(page, 'Review');
  await pressButton(page, 'Start review');
});

test('a double tap on Show answer reveals the card without rating it', async ({ page }) => {
  await page.getByRole('button', { name: 'Show answer' }).dblclick(DOUBLE_TAP);

  await page.getByRole('button', { name: /^Good/ }).click({ trial: true });
  await expect(getVisibleText(page, /^1 \/ \d+$/)).toBeVisible();
});

test('a double tap on Good stops at the question side of the next card', async ({ page }) => {
  await pressButton(page, 'Show answer');

  await page.getByRole('button', { name: /^Good/ }).dblclick(DOUBLE_TAP);

  await page.getByRole('button', { name: 'Show answer' }).click({ trial: true });
  await expect(getVisibleText(page, /^2 \/ \d+$/)).toBeVisible();
});

test('a drag draws a stroke, which Clear erases', async ({ page }) => {
  const area = page.getByRole('img', { name: 'Drawing area' });
  const emptyImage = await area.screenshot();
  const isEmpty = async () => emptyImage.equals(await area.screenshot());

  await area.dragTo(area, {
    sourcePosition: { x: 40, y: 30 },
    targetPosition: { x: 200, y: 120 },
    steps: 8,
  });
  await expect.poll(isEmpty).toBe(false);

  await pressButton(page, 'Clear');
  await expect.poll(isEmpty).toBe(true);
});
