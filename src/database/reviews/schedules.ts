import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import {
  applyReviewEvent,
  createReviewState,
  getMistakeStatus,
  type ReviewState,
} from '../../domain/reviewEvents';
import type { Transaction } from '../database';
import { mistakes } from '../schema/mistakes';
import { reviewLogs, reviewSchedules } from '../schema/reviews';
import { listReviewLogs } from './reviewHistory';

const { mistakeId: _mistakeId, ...scheduleSelection } = getTableColumns(reviewSchedules);
export { scheduleSelection };

/** Matches the schedules in the review queue of `date`. */
export function isDueOn(date: LocalDate): SQL | undefined {
  return and(eq(reviewSchedules.isMarkedMastered, false), lte(reviewSchedules.dueAt, date));
}

export async function saveSchedule(
  { orm }: Transaction,
  mistakeId: string,
  state: ReviewState,
): Promise<void> {
  const columns = { ...state, status: getMistakeStatus(state) };
  await orm
    .insert(reviewSchedules)
    .values({ ...columns, mistakeId })
    .onConflictDoUpdate({ target: reviewSchedules.mistakeId, set: columns });
}

/** Rebuilds a schedule by replaying its review log, or removes it when the mistake is deleted. */
export async function refreshSchedule(transaction: Transaction, mistakeId: string): Promise<void> {
  const { orm } = transaction;
  const [mistake] = await orm
    .select({ createdOn: mistakes.createdOn, deleted: mistakes.deleted })
    .from(mistakes)
    .where(eq(mistakes.id, mistakeId));
  if (!mistake || mistake.deleted) {
    await orm.delete(reviewSchedules).where(eq(reviewSchedules.mistakeId, mistakeId));
    return;
  }

  let state = createReviewState(mistake.createdOn);
  for (const log of await listReviewLogs(transaction, mistakeId)) {
    state = applyReviewEvent(state, log);
    if (log.intervalAfter !== state.intervalDays) {
      await orm
        .update(reviewLogs)
        .set({ intervalAfter: state.intervalDays })
        .where(eq(reviewLogs.id, log.id));
    }
  }
  await saveSchedule(transaction, mistakeId, state);
}
