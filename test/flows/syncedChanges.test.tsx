import { screen } from '@testing-library/react-native';

import { getMistake } from '../../src/database/mistakes/mistakeDetails';
import { insertMistake } from '../builders/mistakes';
import { createSyncSubscriber } from '../builders/subscriber';
import {
  createSyncDevice,
  editMistake,
  syncInOrder,
  writeImageFiles,
} from '../builders/syncDevices';
import { advanceTimers, enterText, pressButton, waitForTextRemoval } from '../helpers/app';
import { launchUntilIdle, uploadRemoteMistake } from '../helpers/sync';

/** Types notes in the editor, then receives `remoteChanges` to the same mistake. */
async function receiveEditWhileEditing(remoteChanges) {
  const device = await createSyncSubscriber();
  const { remoteDevice, mistakeId } = await uploadRemoteMistake(device.cloudStore, 'Solve for x');
  await launchUntilIdle(device);
  await pressButton(/Solve for x/);
  await pressButton('Edit');
  await enterText('Notes', 'Local notes');

  await editMistake(remoteDevice, mistakeId, remoteChanges);
  await Promise.all([syncInOrder(remoteDevice), advanceTimers(1000)]);
  device.services.iCloud.emitEvent('filesChange');
  await advanceTimers(2000);
  return { ...device, mistakeId };
}

test('an edit that arrives while the editor is open keeps the draft', async () => {
  const { database, mistakeId } = await receiveEditWhileEditing({ notes: 'Remote notes' });

  expect(await getMistake(database, mistakeId)).toMatchObject({ notes: 'Remote notes' });
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Local notes');
});

test('saving the draft keeps a field that arrived while the editor was open', async () => {
  const { database, mistakeId } = await receiveEditWhileEditing({ problemText: 'Solve for y' });

  await pressButton('Save');
  await waitForTextRemoval('Edit mistake');

  expect(await getMistake(database, mistakeId)).toMatchObject({
    problemText: 'Solve for y',
    notes: 'Local notes',
  });
});

test('a mistake that arrives before its image shows a placeholder, then the image', async () => {
  const { cloudStore, ...device } = await createSyncSubscriber();
  const remoteDevice = await createSyncDevice(cloudStore, 1);
  const image = await writeImageFiles(remoteDevice, 'JPEG');
  await insertMistake(remoteDevice.database, { problemText: 'Solve for x', image });
  await syncInOrder(remoteDevice);
  cloudStore.setListingFilter((name) => !name.includes('.image.'));
  await launchUntilIdle(device);
  await pressButton(/Solve for x/);
  await screen.findByText('This photo hasn’t synced yet.');

  cloudStore.setListingFilter(() => true);
  device.services.iCloud.emitEvent('filesChange');

  expect(await screen.findByRole('button', { name: 'Photo of the problem' })).toBeOnTheScreen();
});
