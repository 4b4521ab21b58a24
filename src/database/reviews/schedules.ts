import { and, eq, getTableColumns, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import {
  applyReviewEvent,
  createReviewState,
  getMistakeStatus,
  type ReviewState,
} from '../../domain/reviewEvents';
import type { Transaction } from '../database';
import { createPlaceholders, createUpsertAssignments, defineQuery } from '../preparedQueries';
import { mistakes } from '../schema/mistakes';
import { reviewLogs, reviewSchedules } from '../schema/reviews';
import { listReviewLogs } from './reviewHistory';

const { mistakeId: _mistakeId, ...scheduleSelection } = getTableColumns(reviewSchedules);
export { scheduleSelection };

/** Matches the schedules in the review queue of `date`. */
export function isDueOn(date: LocalDate | Placeholder): SQL | undefined {
  return and(eq(reviewSchedules.isMarkedMastered, false), lte(reviewSchedules.dueAt, date));
}

const prepareScheduleUpsert = defineQuery((orm) => {
  const fields = Object.keys(scheduleSelection) as (keyof typeof scheduleSelection)[];
  return orm
    .insert(reviewSchedules)
    .values(createPlaceholders(['mistakeId', ...fields]))
    .onConflictDoUpdate({
      target: reviewSchedules.mistakeId,
      set: createUpsertAssignments(fields),
    });
});

export async function saveSchedule(
  transaction: Transaction,
  mistakeId: string,
  state: ReviewState,
): Promise<void> {
  const status = getMistakeStatus(state);
  await prepareScheduleUpsert(transaction).run({ ...state, mistakeId, status });
}

const prepareMistakeSelect = defineQuery((orm) =>
  orm
    .select({ createdOn: mistakes.createdOn, deleted: mistakes.deleted })
    .from(mistakes)
    .where(eq(mistakes.id, sql.placeholder('mistakeId'))),
);

/** Rebuilds a schedule by replaying its review log, or removes it when the mistake is deleted. */
export async function refreshSchedule(transaction: Transaction, mistakeId: string): Promise<void> {
  const { orm } = transaction;
  const mistake = await prepareMistakeSelect(transaction).get({ mistakeId });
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
