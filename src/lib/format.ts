import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '../domain/dates';

/** Returns "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 mistake" or "1,200 mistakes". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** Returns "Mar 9", with the year when it is not that of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  const day = parseISO(date);
  return isSameYear(day, parseISO(today)) ? format(day, 'MMM d') : formatFullDate(day);
}

/** Returns "Mar 9, 2026". */
export function formatFullDate(instant: Date | number): string {
  return format(instant, 'MMM d, yyyy');
}
