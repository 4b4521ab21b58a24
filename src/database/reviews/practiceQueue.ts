import { desc, eq, sql } from 'drizzle-orm';

import type { MistakeFilter } from '../../domain/mistake';
import type { Reader } from '../database';
import { buildFilterCondition } from '../mistakes/mistakeFilter';
import { mistakes } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';

const weakness = sql`(${reviewSchedules.lapses} + (${reviewSchedules.status} != 'mastered')) / (${reviewSchedules.repetitions} + 1.0)`;

/** Of two equally weak mistakes, the one forgotten more often comes first, then the one due sooner. */
export async function listWeakestMistakeIds(
  { orm }: Reader,
  filter: MistakeFilter,
  limit: number,
): Promise<string[]> {
  const rows = await orm
    .select({ id: mistakes.id })
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .where(buildFilterCondition(filter))
    .orderBy(desc(weakness), desc(reviewSchedules.lapses), reviewSchedules.dueAt, mistakes.id)
    .limit(limit);
  return rows.map(({ id }) => id);
}
