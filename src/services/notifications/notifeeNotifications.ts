import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '../../styles/theme';
import type { NotificationPermission, Notifications, ScheduledNotification } from './notifications';

const CHANNEL = { id: 'reminders', name: 'Daily reminder', sound: 'default' };

/** Call it while the entry point loads: Notifee needs its background handler before any event. */
export function createNotifeeNotifications(): Notifications {
  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    scheduleNotification,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: (id) => notifee.cancelTriggerNotification(id),
    clearDisplayed: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses: registerPressHandlers(),
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

async function scheduleNotification({
  timestamp,
  ...content
}: ScheduledNotification): Promise<void> {
  await notifee.createChannel(CHANNEL);
  const alarmType = await getAlarmType();
  // Notifee throws for a timestamp that has passed since it was planned.
  if (timestamp <= Date.now()) return;

  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL.id,
        // The drawable is added by plugins/withNotificationIcon.js.
        smallIcon: 'notification_icon',
        color: lightColors.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
  );
}

/** Android silently drops an exact alarm that the app has no permission for. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

/** A press can arrive before the app has rendered, so it is kept for the first subscriber. */
function registerPressHandlers(): Notifications['subscribeToPresses'] {
  let subscriber: (() => void) | null = null;
  let hasPendingPress = false;

  function emitPress(): void {
    hasPendingPress = subscriber === null;
    subscriber?.();
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) emitPress();
  }

  async function emitLaunchPress(): Promise<void> {
    // iOS reports the launching press as an event, and deprecates getInitialNotification.
    const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (initial || hasPendingPress) emitPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    subscriber = listener;
    void emitLaunchPress();
    return () => {
      subscriber = null;
    };
  };
}
