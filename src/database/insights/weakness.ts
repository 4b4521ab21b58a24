import { sql } from 'drizzle-orm';

import { reviewSchedules } from '../schema/reviews';

const aggregateReviewCount = sql<number>`sum(${reviewSchedules.repetitions})`;
export const aggregateLapseCount = sql<number>`sum(${reviewSchedules.lapses})`;
const aggregateUnmasteredCount = sql<number>`sum(${reviewSchedules.status} <> 'mastered')`;

/**
 * (lapses + unmastered mistakes) / (reviews + mistakes), at most 1, over a group that has one row
 * of `reviewSchedules` per mistake. Group by mistake id for the weakness of single mistakes.
 */
export const aggregateWeakness = sql<number>`min(
  1.0,
  cast(${aggregateLapseCount} + ${aggregateUnmasteredCount} as real) / (${aggregateReviewCount} + count(*))
)`;
