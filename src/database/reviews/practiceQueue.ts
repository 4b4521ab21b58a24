import { desc, eq } from 'drizzle-orm';

import type { MistakeFilter } from '../../domain/mistake';
import type { Reader } from '../database';
import { aggregateWeakness } from '../insights/weakness';
import { buildFilterCondition } from '../mistakes/mistakeFilter';
import { mistakes } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';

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
    .groupBy(mistakes.id)
    .orderBy(
      desc(aggregateWeakness),
      desc(reviewSchedules.lapses),
      reviewSchedules.dueAt,
      mistakes.id,
    )
    .limit(limit);
  return rows.map(({ id }) => id);
}
