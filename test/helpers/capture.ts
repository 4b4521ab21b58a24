import { screen } from '@testing-library/react-native';

import { getMistakes } from '../../src/database/mistakes/mistakeDetails';
import { listMistakes } from '../../src/database/mistakes/mistakeList';
import type { TestDevice } from '../builders/device';
import { pressButton, selectChoice } from './app';

export async function startCapture(source: 'Camera' | 'Photos' | 'Type it') {
  await pressButton('Add a mistake');
  await pressButton(source);
}

/** Goes from the list to the editor with an uncropped camera photo. */
export async function photographProblem() {
  await startCapture('Camera');
  await pressButton('Take photo');
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'New mistake' });
}

/** Saves the last new mistake under Math, and waits for the list. */
export async function saveUnderMath() {
  await selectChoice('Math');
  await pressButton('Save');
  await waitForMistakeList();
}

export function waitForMistakeList() {
  return screen.findByRole('button', { name: 'Add a mistake' });
}

/** Returns every mistake, oldest first. */
export async function listSavedMistakes({ database }: TestDevice) {
  const rows = await listMistakes(database, { filter: {}, sort: 'newest' });
  return getMistakes(database, rows.map((row) => row.id).reverse());
}
