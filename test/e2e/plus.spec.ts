import { expect, type Page, test } from '@playwright/test';

import { completeSignIn, createUniqueEmail } from './support/account';
import { getVisibleText, openApp, openTab, pressButton, runDevAction } from './support/app';
import { saveTypedMistake } from './support/capture';

async function openAppAndSignIn(page: Page, email: string) {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Account/);
  await completeSignIn(page, email);
}

test('a free user buys, signs in, analyzes a mistake and finds it in the graph', async ({
  page,
}) => {
  await openApp(page);
  await saveTypedMistake(page, 'Solve 3x + 7 = 22');
  await pressButton(page, /Solve 3x/);

  await pressButton(page, 'Analyze with AI');
  await pressButton(page, /^Buy yearly/);
  await pressButton(page, 'Analyze with AI');
  await completeSignIn(page, createUniqueEmail());
  await expect(getVisibleText(page, /^inverse operations$/)).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Insights');
  await pressButton(page, /^Knowledge graph/);
  await pressButton(page, /^inverse operations, 1 mistake/);

  await expect(page.getByRole('button', { name: /Solve 3x/ })).toBeVisible();
});

test('a purchase on one device unlocks another device of the account', async ({
  browser,
  page,
}) => {
  const email = createUniqueEmail();
  const otherPage = await browser.newPage();
  await openAppAndSignIn(otherPage, email);
  await openAppAndSignIn(page, email);

  await runDevAction(page, 'Subscribe');

  await expect(getVisibleText(otherPage, /^Active until/)).toBeVisible();
  await otherPage.close();
});
