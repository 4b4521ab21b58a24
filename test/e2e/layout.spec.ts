import { expect, test } from '@playwright/test';

import { dismissSheet, openApp, openTab, pressButton, runDevAction } from './support/app';

test.beforeEach(({ page }) => openApp(page));

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await pressButton(page, 'Add a mistake');

  await dismissSheet(page);

  await expect(page.getByRole('heading')).toHaveText(['Mistakes']);
});

test('the review queue shows no photo, since a thumbnail has no masks', async ({ page }) => {
  const row = page.getByRole('button', { name: /^Solve 2x.*by factoring/ });
  await runDevAction(page, 'Load sample notebook');

  await openTab(page, 'Review');

  await expect(row).toBeVisible();
  await expect(row.locator('img')).toHaveCount(0);
});

test.describe('the Paywall on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Settings');
    await pressButton(page, 'Buy');
  });

  test('shows the plans without scrolling', async ({ page }) => {
    await expect(page.getByRole('radiogroup', { name: 'Plan' })).toBeInViewport({ ratio: 1 });
  });

  test('shows a toast above the footer', async ({ page }) => {
    const buyButton = (await page.getByRole('button', { name: /^Buy yearly/ }).boundingBox())!;

    await pressButton(page, 'Restore');

    await expect(async () => {
      const toast = (await page.getByRole('status').boundingBox())!;
      expect(toast.y + toast.height).toBeLessThan(buyButton.y);
    }).toPass();
  });
});
