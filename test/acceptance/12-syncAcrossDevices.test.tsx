import { screen } from '@testing-library/react-native';

import { insertMistake } from '../builders/mistakes';
import { createSyncSubscriber } from '../builders/subscriber';
import { advanceTimers, pressButton } from '../helpers/app';
import { editNotes, launchUntilIdle } from '../helpers/sync';

async function switchToDevice(device) {
  screen.unmount();
  await launchUntilIdle(device);
}

test('notes edited on device A appear on device B after its next sync', async () => {
  const deviceA = await createSyncSubscriber();
  const deviceB = await createSyncSubscriber({ cloudStore: deviceA.cloudStore, deviceIndex: 1 });
  await insertMistake(deviceA.database, { problemText: 'Solve for x', notes: 'Check the signs' });
  await launchUntilIdle(deviceA);
  await switchToDevice(deviceB);
  await pressButton(/Solve for x/);
  await screen.findByText('Check the signs');

  await switchToDevice(deviceA);
  await editNotes('Solve for x', 'Subtract first');
  await advanceTimers(3000);
  await switchToDevice(deviceB);
  await pressButton(/Solve for x/);

  expect(await screen.findByText('Subtract first')).toBeOnTheScreen();
});
