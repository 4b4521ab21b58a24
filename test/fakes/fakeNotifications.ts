import { createEmitter } from '../../src/lib/createEmitter';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../src/services/notifications/notifications';

export function createFakeNotifications({ isLaunchedByPress = false } = {}) {
  const scheduled = new Map<string, ScheduledNotification>();
  const displayed: ScheduledNotification[] = [];
  const presses = createEmitter();

  return {
    scheduled,
    displayed,
    getPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    requestPermission: jest.fn(async () => undefined),
    scheduleNotification: jest.fn(async (notification: ScheduledNotification) => {
      scheduled.set(notification.id, notification);
    }),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async (id: string) => void scheduled.delete(id),
    clearDisplayed: async () => void displayed.splice(0),
    subscribeToPresses(listener: () => void) {
      if (isLaunchedByPress) listener();
      return presses.subscribe(listener);
    },
    pressNotification: () => presses.emit(),
    /** Displays every notification that is scheduled up to `localTime`. */
    deliverUntil(localTime: string) {
      for (const notification of scheduled.values()) {
        if (notification.timestamp > new Date(localTime).getTime()) continue;
        scheduled.delete(notification.id);
        displayed.push(notification);
      }
    },
  };
}
