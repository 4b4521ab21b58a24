import { format } from 'date-fns/format';

import { createEmitter } from '../../src/lib/createEmitter';
import type {
  Notifications,
  ScheduledNotification,
} from '../../src/services/notifications/notifications';
import type { DevSection } from '../devEnvironment';
import { createDevChoice } from '../panel/devChoice';

const PERMISSION_LABELS = { granted: 'Allow notifications', denied: 'Deny notifications' };

/**
 * Displays no notification; the panel lists the scheduled ones. `resumeApp` simulates the return
 * from system settings.
 */
export function createBrowserNotifications(
  resumeApp: () => void,
): Notifications & { sections: DevSection[] } {
  const permission = createDevChoice(
    localStorage,
    'Notifications',
    PERMISSION_LABELS,
    'granted',
    resumeApp,
  );
  const scheduled = new Map<string, ScheduledNotification>();
  const presses = createEmitter();

  return {
    getPermission: async () => permission.getValue(),
    requestPermission: async () => undefined,
    scheduleNotification: async (notification) => void scheduled.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelScheduled: async (id) => void scheduled.delete(id),
    clearDisplayed: async () => undefined,
    subscribeToPresses: presses.subscribe,
    sections: [
      permission.section,
      {
        title: 'Reminders',
        actions: [
          {
            label: 'List reminders',
            run: () => window.alert(formatSchedule([...scheduled.values()])),
          },
          { label: 'Tap a reminder', run: () => presses.emit() },
        ],
      },
    ],
  };
}

function formatSchedule(notifications: ScheduledNotification[]): string {
  if (notifications.length === 0) return 'No reminder is scheduled.';
  return notifications
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ timestamp, body }) => `${format(timestamp, 'EEE, MMM d, HH:mm')}  ${body}`)
    .join('\n');
}
