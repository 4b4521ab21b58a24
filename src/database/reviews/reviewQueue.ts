import { count, eq, min } from 'drizzle-orm';

import { addCalendarDays, listConsecutiveDates, type LocalDate } from '../../domain/dates';
import type { Mistake, MistakeFilter } from '../../domain/mistake';
import type { Reader } from '../database';
import { getMistake } from '../mistakes/mistakeDetails';
import { countMistakes, listMistakes } from '../mistakes/mistakeList';
import { reviewSchedules } from '../schema/reviews';
import { isDueOn } from './schedules';

export type QueueScope = { dueOn: LocalDate; subjectId?: string };

export type QueueHead = { mistake: Mistake | null; dueCount: number };

export type DailyDueCount = { date: LocalDate; dueCount: number };

export async function countDueMistakes(reader: Reader, scope: QueueScope): Promise<number> {
  // Without a subject, the queue's index alone gives the count.
  return scope.subjectId
    ? countMistakes(reader, scope)
    : reader.orm.$count(reviewSchedules, isDueOn(scope.dueOn));
}

/**
 * Returns the next mistake and the length of the queue. The next mistake is `preferredId` when that
 * is in the queue, and otherwise the one that has been due the longest.
 */
export async function getQueueHead(
  reader: Reader,
  scope: QueueScope,
  preferredId?: string,
): Promise<QueueHead> {
  const preferredMistake = preferredId
    ? await findEarliestDue(reader, { ...scope, ids: [preferredId] })
    : null;
  return {
    mistake: preferredMistake ?? (await findEarliestDue(reader, scope)),
    dueCount: await countDueMistakes(reader, scope),
  };
}

async function findEarliestDue(reader: Reader, filter: MistakeFilter): Promise<Mistake | null> {
  const [first] = await listMistakes(reader, { filter, sort: 'nextReview', limit: 1 });
  return first ? getMistake(reader, first.id) : null;
}

/** Returns null when no mistake is scheduled. */
export async function getEarliestDueDate({ orm }: Reader): Promise<LocalDate | null> {
  const [row] = await orm
    .select({ date: min(reviewSchedules.dueAt) })
    .from(reviewSchedules)
    .where(eq(reviewSchedules.isMarkedMastered, false));
  return row?.date ?? null;
}

/** Counts the mistakes that become due on each of `dayCount` days. Overdue ones count as today's. */
export async function getDueForecast(
  { orm }: Reader,
  today: LocalDate,
  dayCount: number,
): Promise<DailyDueCount[]> {
  const rows = await orm
    .select({ date: reviewSchedules.dueAt, dueCount: count() })
    .from(reviewSchedules)
    .where(isDueOn(addCalendarDays(today, dayCount - 1)))
    .groupBy(reviewSchedules.dueAt);

  const countsByDate = new Map<LocalDate, number>();
  for (const row of rows) {
    const date = row.date < today ? today : row.date;
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + row.dueCount);
  }
  return listConsecutiveDates(today, dayCount).map((date) => ({
    date,
    dueCount: countsByDate.get(date) ?? 0,
  }));
}
