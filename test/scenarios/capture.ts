import { dismissSheet, pressButton, selectChoice } from '../e2e/support/app';
import { getProblemField, openCamera, pickPhoto } from '../e2e/support/capture';
import type { Scenario } from './scenario';

export const CAPTURE_SCENARIOS: Scenario[] = [
  {
    name: 'capture',
    async run(page, reportState) {
      await pressButton(page, 'Add a mistake');
      await reportState('source-sheet', 'Capture a mistake');
      await dismissSheet(page);
      await openCamera(page);
      await reportState('camera', 'One problem or a whole page');
      await pressButton(page, 'Take photo');
      await reportState('crop', /Drag the corners/);
      await pressButton(page, 'Adjust with buttons');
      await reportState('crop-buttons', page.getByLabel('Move left'));
      await selectChoice(page, 'Split page');
      for (const number of [2, 4, 5]) {
        await page.getByRole('checkbox', { name: `Problem ${number}` }).click();
      }
      await reportState('split-page', 'Continue with 3');
      await pressButton(page, 'Continue with 3');
      await reportState('editor', '1 of 3');
      await pressButton(page, 'Cover answers');
      await selectChoice(page, 'Cover 1');
      await reportState('covers', 'Add cover');
      await pressButton(page, 'Done');
      await pressButton(page, 'Save');
      await reportState('editor-no-subject', 'Choose a subject');
      await pressButton(page, 'Add tag');
      await reportState('tag-sheet', page.getByRole('dialog'));
      await dismissSheet(page);
      await pressButton(page, 'Cancel');
      await reportState('discard-sheet', 'Keep editing');
    },
  },
  {
    name: 'capture-failure',
    async run(page, reportState) {
      await page.context().clearPermissions();
      await pressButton(page, 'Add a mistake');
      await pressButton(page, 'Camera');
      await reportState('camera-denied', 'Camera access is off');
      await pressButton(page, 'Type it');
      await getProblemField(page).fill('Simplify $\\frac{x^2 - 9}{x + 3}$');
      await reportState('editor-typing', 'Preview');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Discard');
      await pickPhoto(page, 'blank.jpg');
      await pressButton(page, 'Continue');
      await reportState('editor-no-text', /No text found/);
    },
  },
];
