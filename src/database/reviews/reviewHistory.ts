import { and, eq, inArray } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import type { ReviewEvent } from '../../domain/reviewEvents';
import { RATINGS } from '../../domain/scheduling';
import type { Reader } from '../database';
import { reviewLogs } from '../schema/reviews';

export type ReviewLog = ReviewEvent & { id: string; intervalAfter: number };

/** Lists a mistake's events in the order in which they apply, oldest first. */
export function listReviewLogs({ orm }: Reader, mistakeId: string): Promise<ReviewLog[]> {
  return orm
    .select({
      id: reviewLogs.id,
      type: reviewLogs.type,
      reviewedOn: reviewLogs.reviewedOn,
      intervalAfter: reviewLogs.intervalAfter,
    })
    .from(reviewLogs)
    .where(and(eq(reviewLogs.mistakeId, mistakeId), eq(reviewLogs.deleted, false)))
    .orderBy(reviewLogs.reviewedAt, reviewLogs.id);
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
