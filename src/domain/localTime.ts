import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './dates';

/** A time of day as `HH:mm`, with no time zone. */
export type LocalTime = string;

/** No time zone changed its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2025-01-15';

/** A time that daylight saving skips on `date` moves forward by the length of the gap. */
export function parseLocalTime(time: LocalTime, date: LocalDate = REFERENCE_DATE): Date {
  return parseISO(`${date}T${time}`);
}

export function toLocalTime(instant: Date): LocalTime {
  return format(instant, 'HH:mm');
}

/** Returns "18:30" or "6:30 PM". */
export function formatLocalTime(time: LocalTime, is24Hour: boolean): string {
  return is24Hour ? time : format(parseLocalTime(time), 'h:mm a');
}
