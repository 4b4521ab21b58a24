import { expect, type Page, test } from '@playwright/test';

import { completeSignIn, createUniqueEmail } from './support/account';
import {
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  runDevAction,
  selectChoice,
} from './support/app';
import { getProblemField, pickPhoto, readProblemPhoto } from './support/capture';

async function enableAccountSync(page: Page, email: string) {
  await openApp(page);
  await runDevAction(page, 'Subscribe');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sync');
  await selectChoice(page, /Errata account/);
  await pressButton(page, 'Turn on sync');
  await completeSignIn(page, email);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Mistakes');
}

test('changes reach a second device through the server without a tap', async ({
  browser,
  page: firstPage,
}) => {
  const secondPage = await browser.newPage();
  const email = createUniqueEmail();
  await enableAccountSync(firstPage, email);
  await enableAccountSync(secondPage, email);

  await test.step('a new mistake arrives with its photo', async () => {
    await pickPhoto(firstPage, 'equation.jpg');
    await pressButton(firstPage, 'Continue');
    await expect(getProblemField(firstPage)).toHaveValue('Solve for x: 3x + 7 = 22');
    await selectChoice(firstPage, 'Math');
    await pressButton(firstPage, 'Save');

    await pressButton(secondPage, /Solve for x/);
    expect(await readProblemPhoto(secondPage)).toMatchObject({ width: 1500, height: 382 });
  });

  await test.step('edited notes appear on the open screen', async () => {
    await pressButton(firstPage, /Solve for x/);
    await pressButton(firstPage, 'Edit');
    await firstPage.getByRole('textbox', { name: 'Notes' }).fill('Subtract first');
    await pressButton(firstPage, 'Save');

    await expect(getVisibleText(secondPage, 'Subtract first')).toBeVisible();
  });

  await test.step('Delete all data empties the second device', async () => {
    await pressButton(secondPage, 'Back');
    await pressButton(firstPage, 'Back');
    await openTab(firstPage, 'Settings');
    await pressButton(firstPage, 'Delete all data');
    await firstPage.getByLabel('Type DELETE to confirm').fill('delete');
    await pressButton(firstPage, 'Delete everything');

    await expect(getVisibleText(secondPage, /No mistakes yet/)).toBeVisible();
  });
  await secondPage.close();
});
