import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../builders/device';
import { insertMistake } from '../builders/mistakes';
import { enterText, launchApp, openTab, pressButton, suspendApp } from '../helpers/app';

let device, notifications;
beforeEach(async () => {
  device = await createTestDevice();
  notifications = device.services.notifications;
  await insertMistake(device.database);
  await launchApp(device);
});

async function setReminder(time = '18:30') {
  await openTab('Settings');
  await pressButton('Daily reminder');
  await enterText('Reminder time', time);
  await pressButton('Set reminder');
}

test('the row shows the chosen time', async () => {
  await setReminder('07:15');

  expect(await screen.findByRole('button', { name: '07:15' })).toBeOnTheScreen();
});

test('choosing a time schedules the first reminder for the due date', async () => {
  await setReminder('07:15');

  await waitFor(() => expect(notifications.scheduled.size).toBe(30));
  const [first] = notifications.scheduled.values();
  expect(new Date(first.timestamp)).toEqual(new Date('2026-03-10T07:15'));
});

test('Turn off cancels the reminders', async () => {
  await setReminder();
  await waitFor(() => expect(notifications.scheduled.size).toBe(30));

  await pressButton('Daily reminder');
  await pressButton('Turn off');

  await waitFor(() => expect(notifications.scheduled.size).toBe(0));
});

test('"Notifications off" opens system settings', async () => {
  notifications.getPermission.mockResolvedValue('denied');
  await setReminder();

  await pressButton(/Notifications off/);

  expect(device.services.linking.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the time replaces "Notifications off" on return from granting the permission', async () => {
  notifications.getPermission.mockResolvedValue('denied');
  await setReminder();
  await screen.findByText('Notifications off');

  notifications.getPermission.mockResolvedValue('granted');
  await suspendApp(device, { seconds: 10 });

  expect(await screen.findByRole('button', { name: '18:30' })).toBeOnTheScreen();
});

test('"Notifications off" asks again while the permission is undetermined', async () => {
  notifications.getPermission.mockResolvedValue('undetermined');
  await setReminder();
  await screen.findByText('Notifications off');
  notifications.requestPermission.mockClear();

  await pressButton(/Notifications off/);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
