import type { LocalDate } from '../../domain/dates';
import { type LocalTime, parseLocalTime } from '../../domain/localTime';

/** Below the limit of pending notifications, which is 64 on iOS and 50 on Android. */
export const REMINDER_WINDOW_DAYS = 30;

export type Reminder = { date: LocalDate; timestamp: number; dueCount: number };

/**
 * Plans a reminder at `time` for each day on which a mistake will be due if none is reviewed.
 * `forecast` has consecutive days, each with the count of mistakes that become due on it.
 */
export function planReminders(
  forecast: { date: LocalDate; dueCount: number }[],
  time: LocalTime,
  now: number,
): Reminder[] {
  const reminders: Reminder[] = [];
  let dueCount = 0;
  for (const day of forecast) {
    dueCount += day.dueCount;
    const timestamp = parseLocalTime(time, day.date).getTime();
    if (dueCount > 0 && timestamp > now) reminders.push({ date: day.date, timestamp, dueCount });
  }
  return reminders;
}
