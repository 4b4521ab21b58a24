import { screen } from '@testing-library/react-native';

import { suspendApp } from '../helpers/app';
import {
  createProtectedDevice,
  launchUnlockedApp,
  LOCK_TITLE,
  PRIVATE_TEXT,
} from '../helpers/lock';

test('after 2 minutes in the background the lock appears, and canceling keeps the content hidden', async () => {
  const device = await createProtectedDevice();
  await launchUnlockedApp(device);

  await suspendApp(device, { minutes: 2 });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: LOCK_TITLE })).toBeOnTheScreen();
  expect(screen.getByText(PRIVATE_TEXT, { includeHiddenElements: true })).not.toBeVisible();
});
