import { act, screen, waitFor } from '@testing-library/react-native';

import { getLatestWeakSummary } from '../../src/database/analyses/weakSummaries';
import { saveSettings } from '../builders/database';
import { insertMistake, listTitles } from '../builders/mistakes';
import { createSyncSubscriber, createSyncSubscriberWithMistake } from '../builders/subscriber';
import { listStoredKinds } from '../builders/syncDevices';
import { createFakeCloudStore } from '../fakes/fakeCloudStore';
import { confirmAccountDeletion } from '../helpers/account';
import {
  advanceTimers,
  enterText,
  openTab,
  pressButton,
  setOnline,
  waitForTextRemoval,
} from '../helpers/app';
import {
  launchIdleAtSettings,
  launchUntilIdle,
  openSyncScreen,
  uploadRemoteMistake,
} from '../helpers/sync';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const PENDING_ERASURE_TEXT = /The copies in iCloud will be erased/;

async function confirmDeletion() {
  await pressButton(/^Delete all data/);
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete everything');
}

async function deleteWhileOffline() {
  const device = await createSyncSubscriberWithMistake();
  await launchIdleAtSettings(device);
  await setOnline(device, false);
  await confirmDeletion();
  await screen.findByText(PENDING_ERASURE_TEXT);
  return device;
}

describe('with sync off', () => {
  let device;
  beforeEach(async () => {
    device = await createSyncSubscriberWithMistake({ destination: null, subscription: 'free' });
  });

  test.each([
    ['', true],
    ['delet', true],
    [' Delete ', false],
    ['del ete', false],
    ['ＤＥＬＥＴＥ', false],
  ])('the text "%s" sets the button’s disabled state to %s', async (text, disabled) => {
    await launchIdleAtSettings(device);
    await pressButton('Delete all data');

    await enterText(CONFIRMATION_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete everything', disabled })).toBeOnTheScreen();
  });

  test('empties the notebook', async () => {
    await launchIdleAtSettings(device);

    await confirmDeletion();

    await screen.findByText('All data deleted');
    await openTab('Mistakes');
    expect(screen.queryByText('Solve for x')).toBeNull();
    expect(await screen.findByText('No mistakes yet — tap + to capture one.')).toBeOnTheScreen();
  });

  test('removes photos and exported files', async () => {
    const { documentStore, temporaryFiles } = device.services;
    await documentStore.writeFile('images/photo.jpg', new Uint8Array());
    await temporaryFiles.writeFile('exports/Errata.pdf', []);
    await launchIdleAtSettings(device);

    await confirmDeletion();

    await screen.findByText('All data deleted');
    expect([...documentStore.files, ...temporaryFiles.files]).toEqual([]);
  });

  test('cancels the reminders', async () => {
    const { scheduled } = device.services.notifications;
    await saveSettings(device.database, { reminderTime: '18:30' });
    await launchIdleAtSettings(device);
    expect(scheduled.size).toBeGreaterThan(0);

    await confirmDeletion();

    await waitFor(() => expect(scheduled.size).toBe(0));
  });

  test('dismisses a pending Undo', async () => {
    await launchUntilIdle(device);
    await pressButton(/Solve for x/);
    await pressButton('Delete');
    await screen.findByText('Undo');
    await openTab('Settings');

    await confirmDeletion();

    await screen.findByText('All data deleted');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a failure keeps the sheet open with an error', async () => {
    jest
      .spyOn(device.services.documentStore, 'removeDirectory')
      .mockRejectedValue(new Error('EIO'));
    await launchIdleAtSettings(device);

    await confirmDeletion();

    expect(await screen.findByText('Couldn’t delete everything. Try again.')).toBeOnTheScreen();
  });
});

describe('with sync on', () => {
  test.each(['active', 'lapsed'])(
    'erases the synced copies while the subscription is %s',
    async (subscription) => {
      const device = await createSyncSubscriber({ subscription });
      await uploadRemoteMistake(device.cloudStore, 'Solve for x');
      device.services.clock.advanceTime({ minutes: 1 });
      await launchIdleAtSettings(device);

      await confirmDeletion();

      await screen.findByText('All data deleted');
      expect(listStoredKinds(device.cloudStore)).toEqual(['erasure']);
    },
  );

  test('says so when the store is unreachable', async () => {
    await deleteWhileOffline();

    expect(
      await screen.findByText('Deleted here. The synced copies couldn’t be erased yet.'),
    ).toBeOnTheScreen();
  });

  test('finishes the erasure on reconnect without reading a file', async () => {
    const { cloudStore, services } = await deleteWhileOffline();
    cloudStore.calls.length = 0;

    await setOnline({ services }, true);
    await waitForTextRemoval(PENDING_ERASURE_TEXT);

    expect(listStoredKinds(cloudStore)).toEqual(['erasure']);
    expect(cloudStore.calls.filter(({ method }) => method === 'read')).toEqual([]);
  });

  test('a pending erasure does not apply to a different account', async () => {
    const otherStore = createFakeCloudStore();
    await uploadRemoteMistake(otherStore, 'Name the capital of Australia');
    const { database, services } = await deleteWhileOffline();

    await setOnline({ services }, true);
    await act(async () => services.iCloud.setAccount('icloud-2', otherStore));
    await openSyncScreen();
    await pressButton('Use this account');
    await pressButton('Copy and sync');
    await advanceTimers(5000);

    expect(await listTitles(database)).toEqual(['Name the capital of Australia']);
  });
});

test('leaves no pending erasure after the synced account was deleted', async () => {
  await launchIdleAtSettings(await createSyncSubscriberWithMistake({ destination: 'server' }));
  await pressButton(/^Account/);
  await confirmAccountDeletion();

  await confirmDeletion();

  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
});

test('discards a summary that arrives after the deletion', async () => {
  const device = await createSyncSubscriber({ destination: null });
  await insertMistake(device.database, { tagNames: ['Midterm'] });
  device.server.setDelay('POST /summary', 20_000);
  await launchUntilIdle(device);
  await openTab('Insights');
  await pressButton('Generate summary');
  await openTab('Settings');
  await confirmDeletion();

  await advanceTimers(20_000);

  expect(await getLatestWeakSummary(device.database)).toBeNull();
});
