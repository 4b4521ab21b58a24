import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton, runDevAction } from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'Face ID lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await runDevAction(page, 'Unlock is canceled');
});

test('the app is locked at the next launch', async ({ page }) => {
  await page.reload();

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('heading')).toHaveText(['Your notebook is locked']);
});

test('a field behind the lock takes no keyboard input and keeps its text', async ({ page }) => {
  const nameField = page.getByLabel('Name', { exact: true });
  await pressButton(page, 'Subjects & tags');
  await page.getByRole('button', { name: 'New subject' }).first().click();
  await nameField.fill('History');
  await runDevAction(page, '+2 minutes');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await nameField.pressSequentially('x');

  await runDevAction(page, 'Unlock succeeds');
  await pressButton(page, 'Try again');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('History');
});
