import { count, eq, min, sql } from 'drizzle-orm';

import { addCalendarDays, listConsecutiveDates, type LocalDate } from '../../domain/dates';
import type { Mistake } from '../../domain/mistake';
import type { Reader } from '../database';
import { getMistake } from '../mistakes/mistakeDetails';
import { countMistakes, hasMistakes, listMistakes } from '../mistakes/mistakeList';
import { defineQuery } from '../preparedQueries';
import { reviewSchedules } from '../schema/reviews';
import { isDueOn } from './schedules';

type QueueScope = { dueOn: LocalDate; subjectId?: string };

export type QueueHead = { mistake: Mistake | null; dueCount: number };

export type DailyDueCount = { date: LocalDate; dueCount: number };

// Without a subject, the queue's index alone answers these two queries.
const prepareDueCountSelect = defineQuery((orm) =>
  orm
    .select({ dueCount: count() })
    .from(reviewSchedules)
    .where(isDueOn(sql.placeholder('dueOn'))),
);

const prepareEarliestDueSelect = defineQuery((orm) =>
  orm
    .select({ id: reviewSchedules.mistakeId })
    .from(reviewSchedules)
    .where(isDueOn(sql.placeholder('dueOn')))
    .orderBy(reviewSchedules.dueAt, reviewSchedules.mistakeId)
    .limit(1),
);

export async function countDueMistakes(reader: Reader, scope: QueueScope): Promise<number> {
  if (scope.subjectId) return countMistakes(reader, scope);
  const row = await prepareDueCountSelect(reader).get(scope);
  return row?.dueCount ?? 0;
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
  const isPreferredDue =
    preferredId && (await hasMistakes(reader, { ...scope, ids: [preferredId] }));
  const id = isPreferredDue ? preferredId : await findEarliestDueId(reader, scope);
  return {
    mistake: id ? await getMistake(reader, id) : null,
    dueCount: await countDueMistakes(reader, scope),
  };
}

async function findEarliestDueId(reader: Reader, scope: QueueScope): Promise<string | undefined> {
  const [first] = scope.subjectId
    ? await listMistakes(reader, { filter: scope, sort: 'nextReview', limit: 1 })
    : await prepareEarliestDueSelect(reader).all(scope);
  return first?.id;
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
