import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../app/core/servicesContext';
import { useDeviceSetting } from '../../../app/data/useDeviceSetting';
import { useSettings, useUpdateSettings } from '../../../app/data/useSettings';
import type { LocalTime } from '../../../domain/localTime';

const PERMISSION_QUERY_KEY = 'notificationPermission';

type ReminderSetting = {
  /** Null while the reminder is off. */
  time: LocalTime | null;
  areNotificationsOff: boolean;
  enableReminder(time: LocalTime): void;
  disableReminder(): void;
  enableNotifications(): void;
};

export function useReminderSetting(): ReminderSetting {
  const { linking, notifications } = useServices();
  const queryClient = useQueryClient();
  const { reminderTime, hasRequestedNotifications } = useSettings();
  const settingsUpdate = useUpdateSettings();
  const permission = useDeviceSetting(PERMISSION_QUERY_KEY, notifications.getPermission);

  const permissionRequest = useMutation({
    async mutationFn() {
      await notifications.requestPermission();
      await queryClient.invalidateQueries({ queryKey: [PERMISSION_QUERY_KEY] });
      settingsUpdate.mutate({ hasRequestedNotifications: true });
    },
  });

  return {
    time: reminderTime,
    areNotificationsOff:
      hasRequestedNotifications && permission !== undefined && permission !== 'granted',
    enableReminder(time) {
      settingsUpdate.mutate({ reminderTime: time });
      permissionRequest.mutate();
    },
    disableReminder: () => settingsUpdate.mutate({ reminderTime: null }),
    enableNotifications() {
      // After a restore from a backup, iOS has no notification setting until the app asks again.
      if (permission === 'undetermined') permissionRequest.mutate();
      else void linking.openSystemSettings();
    },
  };
}
