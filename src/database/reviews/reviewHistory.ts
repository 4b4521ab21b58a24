import { and, eq, inArray, sql } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import type { ReviewEvent } from '../../domain/reviewEvents';
import { RATINGS } from '../../domain/scheduling';
import type { Reader } from '../database';
import { defineQuery } from '../preparedQueries';
import { reviewLogs } from '../schema/reviews';

type ReviewLog = ReviewEvent & { id: string; intervalAfter: number };

const prepareLogSelect = defineQuery((orm) =>
  orm
    .select({
      id: reviewLogs.id,
      type: reviewLogs.type,
      reviewedOn: reviewLogs.reviewedOn,
      intervalAfter: reviewLogs.intervalAfter,
    })
    .from(reviewLogs)
    .where(
      and(eq(reviewLogs.mistakeId, sql.placeholder('mistakeId')), eq(reviewLogs.deleted, false)),
    )
    .orderBy(reviewLogs.reviewedAt, reviewLogs.id),
);

/** Lists a mistake's events in the order in which they apply, oldest first. */
export function listReviewLogs(reader: Reader, mistakeId: string): Promise<ReviewLog[]> {
  return prepareLogSelect(reader).all({ mistakeId });
}

/** Lists the dates that have at least one rating, oldest first. */
export async function listReviewDates({ orm }: Reader): Promise<LocalDate[]> {
  const rows = await orm
    .selectDistinct({ date: reviewLogs.reviewedOn })
    .from(reviewLogs)
    .where(and(eq(reviewLogs.deleted, false), inArray(reviewLogs.type, RATINGS)))
    .orderBy(reviewLogs.reviewedOn);
  return rows.map(({ date }) => date);
}
