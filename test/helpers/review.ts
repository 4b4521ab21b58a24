import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/flashcard/GuardedFooter';
import { createTestDevice } from '../builders/device';
import { insertMistake, type MistakeSeed } from '../builders/mistakes';
import { advanceTimers, launchApp, openTab, pressButton } from './app';

/** Saves `seeds` on Sunday 2026-03-08 and launches the app on Monday, when they are first due. */
export async function launchWithDueMistakes(seeds: MistakeSeed[]) {
  const device = await createTestDevice();
  const ids: string[] = [];
  device.services.clock.advanceTime({ days: -1 });
  for (const seed of seeds) ids.push(await insertMistake(device.database, seed));
  device.services.clock.advanceTime({ days: 1 });
  await launchApp(device);
  return { ...device, ids: ids as [string, string, ...string[]] };
}

export async function startReview() {
  await openTab('Review');
  await pressButton('Start review');
}

/** Returns a button in the footer of a card or a summary, once that footer accepts touches. */
export async function waitForFooterButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  return button;
}

export async function pressFooterButton(name: string | RegExp) {
  await waitForFooterButton(name);
  await pressButton(name);
}

export const revealAnswer = () => pressFooterButton('Show answer');

/** Reveals the current card, then presses a rating such as "Good" or a practice answer. */
export async function answerCard(label: string) {
  await revealAnswer();
  await pressFooterButton(new RegExp(`^${label},`));
}
