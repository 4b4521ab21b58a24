import { saveSettings } from '../../../test/builders/database';
import { createTestDevice } from '../../../test/builders/device';
import { insertMistake, insertRating } from '../../../test/builders/mistakes';
import { setMistakeDeleted } from '../../database/mistakes/mistakeWrites';
import { startReminderScheduler } from './reminderScheduler';

// The clock starts on Monday, 2026-03-09, at 10:00.
let database, services, notifications;
beforeEach(async () => {
  jest.useFakeTimers();
  ({ database, services } = await createTestDevice());
  notifications = services.notifications;
  await setReminderTime('18:30');
  startReminderScheduler(database, services);
  await flushPromises();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const waitForRebuild = () => jest.advanceTimersByTimeAsync(1000);
const listBodies = () => [...notifications.scheduled.values()].map(({ body }) => body);

function setReminderTime(reminderTime) {
  return saveSettings(database, { reminderTime });
}

async function insertScheduledMistake(schedule?) {
  const id = await insertMistake(database, { schedule });
  await waitForRebuild();
  notifications.scheduleNotification.mockClear();
  return id;
}

test('a mistake saved on Monday leaves Monday silent', async () => {
  await insertScheduledMistake();

  notifications.deliverUntil('2026-03-10T18:29');

  expect(notifications.displayed).toEqual([]);
});

test('a mistake saved on Monday is reminded of on Tuesday and the following days', async () => {
  await insertScheduledMistake();

  notifications.deliverUntil('2026-03-12T23:59');

  expect(notifications.displayed.map(({ timestamp }) => new Date(timestamp))).toEqual([
    new Date('2026-03-10T18:30'),
    new Date('2026-03-11T18:30'),
    new Date('2026-03-12T18:30'),
  ]);
});

test('the text has the count of the day, overdue mistakes included, and no problem text', async () => {
  await insertMistake(database, { schedule: { dueAt: '2026-03-01' } });
  await insertScheduledMistake();

  expect(listBodies().slice(0, 2)).toEqual([
    'You have 1 mistake to review today.',
    'You have 2 mistakes to review today.',
  ]);
});

test('schedules 30 days from the earliest due date, however distant', async () => {
  await insertScheduledMistake({ dueAt: '2026-09-01' });

  const ids = await notifications.listScheduledIds();
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([
    30,
    'reminder-2026-09-01',
    'reminder-2026-09-30',
  ]);
});

test('schedules nothing for a mistake that is marked mastered', async () => {
  await insertScheduledMistake({ isMarkedMastered: true });

  expect(notifications.scheduled.size).toBe(0);
});

test('cancels the reminders when the last mistake is deleted', async () => {
  const id = await insertScheduledMistake();

  await database.runTransaction((transaction) =>
    setMistakeDeleted(transaction, { id, deleted: true }),
  );
  await waitForRebuild();

  expect(notifications.scheduled.size).toBe(0);
});

test('removes scheduled and displayed reminders when reminderTime is reset', async () => {
  await insertScheduledMistake();
  notifications.deliverUntil('2026-03-10T18:30');

  await setReminderTime(null);
  await waitForRebuild();

  expect([notifications.scheduled.size, notifications.displayed.length]).toEqual([0, 0]);
});

test('moves the reminders when reminderTime changes', async () => {
  await insertScheduledMistake();

  await setReminderTime('07:15');
  await waitForRebuild();

  expect(new Date(notifications.scheduled.get('reminder-2026-03-10').timestamp)).toEqual(
    new Date('2026-03-10T07:15'),
  );
});

test('a rating reschedules only the days whose count changes', async () => {
  await insertMistake(database, { schedule: { dueAt: '2026-03-09' } });
  const id = await insertScheduledMistake({ dueAt: '2026-03-09' });

  await insertRating(database, id, 'good');
  await waitForRebuild();

  expect(
    notifications.scheduleNotification.mock.calls.map(([notification]) => notification.id),
  ).toEqual(['reminder-2026-03-09', 'reminder-2026-03-10', 'reminder-2026-03-11']);
});

test('rebuilds once after a burst of commits', async () => {
  await insertMistake(database);
  await jest.advanceTimersByTimeAsync(900);
  await insertMistake(database);
  await waitForRebuild();

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(30);
});

test('flushes a pending rebuild when the app leaves the foreground', async () => {
  await insertMistake(database);

  services.appLifecycle.setState('background');
  await flushPromises();

  expect(notifications.scheduled.size).toBe(30);
});

test('rebuilds without a timer after a commit in the background', async () => {
  services.appLifecycle.setState('background');

  await insertMistake(database);
  await flushPromises();

  expect(notifications.scheduled.size).toBe(30);
});

test('schedules on foreground once the permission is granted', async () => {
  notifications.getPermission.mockResolvedValueOnce('denied');
  await insertScheduledMistake();

  services.appLifecycle.setState('active');
  await flushPromises();

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(30);
});

test('a slow rebuild does not overwrite a later one', async () => {
  notifications.scheduleNotification.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 5000)),
  );
  await insertScheduledMistake();

  await setReminderTime(null);
  await jest.runAllTimersAsync();

  expect(notifications.scheduled.size).toBe(0);
});

test('the rebuild after a failed one schedules what is missing', async () => {
  notifications.scheduleNotification.mockRejectedValueOnce(new Error('Native failure'));
  await insertScheduledMistake();

  services.appLifecycle.setState('active');
  await flushPromises();

  expect(notifications.scheduled.size).toBe(30);
});
