import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifeeNotifications } from './notifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'reminder', timestamp: 2_000_000, title: 'Title', body: 'Body' };

let notifications;
beforeEach(() => {
  jest.useFakeTimers({ now: 1_000_000 });
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 1 } });
  notifications = createNotifeeNotifications();
});

async function subscribeToPresses() {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

test.each([
  { authorizationStatus: -1, isChannelBlocked: false, expected: 'undetermined' },
  { authorizationStatus: 0, isChannelBlocked: false, expected: 'denied' },
  { authorizationStatus: 1, isChannelBlocked: false, expected: 'granted' },
  { authorizationStatus: 2, isChannelBlocked: false, expected: 'granted' },
  { authorizationStatus: 1, isChannelBlocked: true, expected: 'denied' },
])(
  'status $authorizationStatus with isChannelBlocked $isChannelBlocked is $expected',
  async ({ authorizationStatus, isChannelBlocked, expected }) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await notifications.getPermission()).toBe(expected);
  },
);

test('schedules a notification that opens the app, in a channel that exists', async () => {
  await notifications.scheduleNotification(NOTIFICATION);

  expect(notifee.createChannel.mock.lastCall[0].id).toBe('reminders');
  expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: 'reminder',
    title: 'Title',
    body: 'Body',
    android: { channelId: 'reminders', pressAction: { id: 'default' } },
  });
});

test.each([
  [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [0, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with the exact alarm setting %i the trigger is a one-shot %s', async (alarm, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });

  await notifications.scheduleNotification(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 2_000_000,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

test('skips a notification whose time has passed', async () => {
  await notifications.scheduleNotification({ ...NOTIFICATION, timestamp: 1_000_000 });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  ['onForegroundEvent', 'PRESS', 1],
  ['onBackgroundEvent', 'PRESS', 1],
  ['onForegroundEvent', 'DELIVERED', 0],
  ['onBackgroundEvent', 'DISMISSED', 0],
])('%s with %s reports %i presses', async (registration, type, expectedCount) => {
  const { listener } = await subscribeToPresses();

  await notifee[registration].mock.lastCall[0]({ type: EventType[type] });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('reports an early press to the first subscriber only', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0]({ type: EventType.PRESS });

  const first = await subscribeToPresses();
  first.unsubscribe();
  const second = await subscribeToPresses();

  expect(first.listener).toHaveBeenCalledTimes(1);
  expect(second.listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  const { listener } = await subscribeToPresses();

  expect(listener).toHaveBeenCalledTimes(1);
});
