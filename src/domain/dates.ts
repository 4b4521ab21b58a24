import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Local dates sort as strings. */
export type LocalDate = string;

export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  // `Date.parse` reads a date as midnight in UTC, where every day has the same length.
  const instant = new Date(Date.parse(date) + dayCount * millisecondsInDay);
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function listConsecutiveDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(start, offset));
}
