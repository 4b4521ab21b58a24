import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton, runDevAction, selectChoice } from './support/app';
import {
  createCameraOptions,
  expectProblemText,
  getProblemField,
  readProblemPhoto,
  takePhoto,
} from './support/capture';

test.use(createCameraOptions('equation.jpg'));

test('a photographed mistake is corrected, kept and reviewed the next day', async ({ page }) => {
  const row = page.getByRole('button', { name: /Find x when 3x \+ 7 = 22/ });
  await openApp(page);

  await test.step('the printed problem is recognized', async () => {
    await takePhoto(page);
    await pressButton(page, 'Continue');
    await expectProblemText(page, 'Solve for x: 3x + 7 = 22');
  });

  await test.step('the corrected text is saved', async () => {
    await getProblemField(page).fill('Find x when 3x + 7 = 22');
    await selectChoice(page, 'Math');
    await pressButton(page, 'Save');
    await expect(row).toContainText('Tomorrow');
  });

  // A reload also changes the URI of every stored file, as an iOS update does.
  await test.step('the mistake and its photo survive a reload', async () => {
    await openApp(page);
    await row.click();
    expect(await readProblemPhoto(page)).toMatchObject({ width: 1500, height: 382 });
    await pressButton(page, 'Back');
  });

  await test.step('Good on the next day makes it due in 3 days', async () => {
    await runDevAction(page, '+1 day');
    await openTab(page, 'Review');
    await pressButton(page, 'Start review');
    await pressButton(page, 'Show answer');
    await pressButton(page, /^Good/);
    await pressButton(page, 'Done');
    await openTab(page, 'Mistakes');
    await expect(row).toContainText('In 3 days');
  });
});
