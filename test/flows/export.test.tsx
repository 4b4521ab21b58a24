import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveSettings } from '../builders/database';
import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import {
  advanceTimers,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectChoice,
  suspendApp,
  waitForTextRemoval,
} from '../helpers/app';
import { UNSYNCED_PHOTO } from '../helpers/export';

async function openExport(mistakes, options = {}) {
  const device = await createSubscriberDevice(options);
  for (const mistake of mistakes) await insertMistake(device.database, mistake);
  await launchApp(device);
  await openTab('Settings');
  await pressButton('Export');
  return device;
}

/** Starts an export whose print stays pending, and returns a function that finishes the print. */
async function startSlowExport({ services }) {
  let resolvePrint;
  services.printer.printToPdf.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrint = resolve)),
  );
  await pressButton('Export 1 mistake');
  await screen.findByText('Finishing the file…');
  return () =>
    act(async () => {
      resolvePrint('file:///cache/Print/output.pdf');
      await jest.advanceTimersByTimeAsync(100);
    });
}

async function waitForSharedNames({ services }) {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  return services.sharing.shareFile.mock.calls.map(([file]) => file.name);
}

test.each(['free', 'lapsed'])('a %s user meets the Paywall', async (subscription) => {
  await openExport([{}], { subscription });

  expect(await screen.findByRole('heading', { name: 'Errata Plus' })).toBeOnTheScreen();
});

test('a subscription that lapses on the Export screen leads to the Paywall', async () => {
  const device = await openExport([{}], { isSignedIn: false });
  device.services.billing.setEntitlement(STORE_ENTITLEMENTS.lapsed);
  await suspendApp(device, { days: 1 });
  await advanceTimers(0);

  await pressButton('Export 1 mistake');

  expect(await screen.findByRole('heading', { name: 'Errata Plus' })).toBeOnTheScreen();
});

test('an empty notebook has nothing to export', async () => {
  await openExport([]);

  expect(await screen.findByText('There’s nothing to export yet.')).toBeOnTheScreen();
});

test('the count follows the selected tag', async () => {
  await openExport([{ tagNames: ['Final'] }, { tagNames: ['Quiz'] }, { tagNames: ['Quiz'] }]);

  await selectChoice('Tag');
  await selectChoice('Quiz');

  expect(await screen.findByRole('button', { name: 'Export 2 mistakes' })).toBeEnabled();
});

test('the Tag scope is empty when no mistake has a tag', async () => {
  await openExport([{}]);

  await selectChoice('Tag');

  expect(await screen.findByRole('button', { name: 'Export 0 mistakes' })).toBeDisabled();
});

test('the count leaves out mastered mistakes when they are excluded', async () => {
  await openExport([{}, { schedule: { isMarkedMastered: true } }]);

  await pressControl('switch', 'Include mastered');

  expect(await screen.findByRole('button', { name: 'Export 1 mistake' })).toBeEnabled();
});

test('Markdown without images is shared as one .md file', async () => {
  const device = await openExport([{}]);

  await selectChoice('Markdown');
  await pressControl('switch', /^Include images/);
  await pressButton('Export 1 mistake');

  expect(await waitForSharedNames(device)).toEqual(['Errata All mistakes 2026-03-09.md']);
});

test('a PDF of more than 300 photos is refused before it starts', async () => {
  const size = { width: 100, height: 100 };
  await openExport(
    Array.from({ length: 151 }, (_, index) => ({
      image: { id: `problem-${index}`, size },
      answerImage: { id: `answer-${index}`, size },
    })),
  );

  expect(await screen.findByText(/have 302 photos\. Choose a narrower scope/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export 151 mistakes' })).toBeDisabled();
});

test('says how many photos have not synced', async () => {
  await openExport([{ image: UNSYNCED_PHOTO }]);

  expect(
    await screen.findByText('1 photo hasn’t synced yet and will be left out.'),
  ).toBeOnTheScreen();
});

test('a double tap opens one share sheet', async () => {
  const device = await openExport([{}]);
  const button = await screen.findByRole('button', { name: 'Export 1 mistake' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await waitForSharedNames(device)).toHaveLength(1);
});

test('a canceled export is discarded', async () => {
  const device = await openExport([{}]);
  const finishPrint = await startSlowExport(device);

  await pressButton('Cancel');
  await finishPrint();

  await waitForTextRemoval('Preparing your export');
  expect(device.services.sharing.shareFile).not.toHaveBeenCalled();
  expect(device.services.temporaryFiles.files.size).toBe(0);
});

test('an export that finishes behind the lock is shared only after unlocking', async () => {
  const device = await createSubscriberDevice();
  const { authenticator, sharing } = device.services;
  await insertMistake(device.database);
  await saveSettings(device.database, { lockEnabled: true });
  await launchApp(device);
  await pressButton('Export');
  const finishPrint = await startSlowExport(device);
  authenticator.authenticate.mockResolvedValueOnce('canceled');
  await suspendApp(device, { minutes: 2 });

  await finishPrint();
  expect(sharing.shareFile).not.toHaveBeenCalled();

  await pressButton('Try again');
  expect(await waitForSharedNames(device)).toHaveLength(1);
});

test('a failed export can be retried', async () => {
  const device = await openExport([{}]);
  device.services.printer.printToPdf.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Export 1 mistake');
  await screen.findByText(/^The export didn’t finish/);

  await pressButton('Export 1 mistake');

  expect(await waitForSharedNames(device)).toEqual(['Errata All mistakes 2026-03-09.pdf']);
});
