import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { launchApp, openTab } from '../helpers/app';

beforeEach(async () => {
  await launchApp(await createTestDevice());
});

test('the Mistakes tab of a fresh install prompts for a capture', async () => {
  expect(await screen.findByText('No mistakes yet — tap + to capture one.')).toBeOnTheScreen();
});

test('the Review tab of a fresh install says that nothing is due', async () => {
  await openTab('Review');

  expect(await screen.findByText('Nothing due — your notebook is empty.')).toBeOnTheScreen();
});
