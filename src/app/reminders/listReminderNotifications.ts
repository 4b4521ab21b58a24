import type { Reader } from '../../database/database';
import { getDueForecast, getEarliestDueDate } from '../../database/reviews/reviewQueue';
import { getSettings } from '../../database/settings';
import { toLocalDate } from '../../domain/dates';
import { formatCount } from '../../lib/format';
import type { ScheduledNotification } from '../../services/notifications/notifications';
import { planReminders, type Reminder, REMINDER_WINDOW_DAYS } from './planReminders';

/** Lists the notifications that should be scheduled, from the first day with a due mistake. */
export async function listReminderNotifications(
  reader: Reader,
  now: number,
): Promise<ScheduledNotification[]> {
  const { reminderTime } = await getSettings(reader);
  if (reminderTime === null) return [];
  const earliestDueDate = await getEarliestDueDate(reader);
  if (earliestDueDate === null) return [];

  const today = toLocalDate(now);
  const startDate = earliestDueDate > today ? earliestDueDate : today;
  const forecast = await getDueForecast(reader, startDate, REMINDER_WINDOW_DAYS);
  return planReminders(forecast, reminderTime, now).map(toNotification);
}

/** The text appears on the device's lock screen, so it has only the count. */
function toNotification({ date, timestamp, dueCount }: Reminder): ScheduledNotification {
  return {
    id: `reminder-${date}`,
    timestamp,
    title: 'Time to review',
    body: `You have ${formatCount(dueCount, 'mistake')} to review today.`,
  };
}
