import { createUniqueEmail, requestCode } from '../e2e/support/account';
import { dismissSheet, openTab, pressButton, runDevAction, selectChoice } from '../e2e/support/app';
import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    async run(page, reportState) {
      await openTab(page, 'Settings');
      await reportState('free', 'Face ID lock');
      await pressButton(page, /^Text recognition/);
      await reportState('script-sheet', 'Japanese');
      await dismissSheet(page);
      await pressButton(page, /^Daily reminder/);
      await reportState('reminder-sheet', 'Set reminder');
      await pressButton(page, 'Set reminder');
      await runDevAction(page, 'Deny notifications');
      await runDevAction(page, 'No passcode');
      await reportState('permissions-off', 'Notifications off');
      await runDevAction(page, 'Face ID');
      await page.getByRole('switch', { name: 'Face ID lock' }).click();
      await page.getByRole('switch', { name: 'Face ID lock', checked: true }).waitFor();
      await runDevAction(page, 'Unlock fails');
      await runDevAction(page, '+2 minutes');
      await reportState('locked', 'Try again');
    },
  },
  {
    name: 'account',
    expectedWarnings: /Failed to load resource|WebSocket connection/,
    async run(page, reportState) {
      const codeField = page.getByLabel('Six-digit code');
      await runDevAction(page, 'Subscribe');
      await openTab(page, 'Settings');
      await pressButton(page, /^Account/);
      await reportState('email', 'What’s your email?');
      const code = await requestCode(page, createUniqueEmail());
      await codeField.fill(code === '482913' ? '482914' : '482913');
      await reportState('wrong-code', page.getByRole('alert'));
      await codeField.clear();
      await codeField.fill(code);
      await reportState('settings', /AI requests today/);
      await pressButton(page, /^Account/);
      await reportState('sheet', 'Sign out');
      await pressButton(page, 'Delete account');
      await reportState('delete-sheet', 'Delete my account');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Sync');
      await selectChoice(page, /^Errata account/);
      await pressButton(page, 'Turn on sync');
      await reportState('synced', 'Up to date');
      await page.context().setOffline(true);
      await pressButton(page, 'Sync now');
      await reportState('sync-offline', 'No connection');
    },
  },
  {
    name: 'sync',
    async run(page, reportState) {
      await runDevAction(page, 'Subscribe');
      await openTab(page, 'Settings');
      await pressButton(page, 'Sync');
      await reportState('off', 'Sync is off');
      await pressButton(page, 'Turn on sync');
      await reportState('synced', 'Up to date');
      await runDevAction(page, 'Other iCloud account');
      await pressButton(page, 'Use this account');
      await reportState('account-sheet', 'Copy and sync');
      await pressButton(page, 'Copy and sync');
      await runDevAction(page, 'Expire subscription');
      await reportState('lapsed', 'Renew Errata Plus');
      await pressButton(page, 'Back');
      await pressButton(page, 'Delete all data');
      await reportState('delete-data-sheet', 'Delete everything');
      await dismissSheet(page);
      await runDevAction(page, 'Subscribe');
      await runDevAction(page, 'iCloud signed out');
      await reportState('icloud-signed-out', 'Sign in to iCloud in system settings');
    },
  },
];
