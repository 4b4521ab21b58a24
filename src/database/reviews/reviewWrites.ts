import { eq, sql } from 'drizzle-orm';

import {
  applyReviewEvent,
  getMistakeStatus,
  type ReviewEventType,
  type ReviewState,
} from '../../domain/reviewEvents';
import type { Rating } from '../../domain/scheduling';
import type { Transaction } from '../database';
import { createPlaceholders, defineQuery } from '../preparedQueries';
import { reviewLogs, reviewSchedules } from '../schema/reviews';
import { createVersion, incrementVersion } from '../versions';
import { refreshSchedule, saveSchedule, scheduleSelection } from './schedules';

export type RatingInput = {
  mistakeId: string;
  rating: Rating;
  /** The schedule's `repetitions` when the card was shown. */
  expectedRepetitions: number;
};

export type SavedRating = {
  logId: string;
  mistakeId: string;
  rating: Rating;
  isNewlyMastered: boolean;
};

/** Returns null, and writes nothing, when the card was rated or deleted since it was shown. */
export async function rateMistake(
  transaction: Transaction,
  { mistakeId, rating, expectedRepetitions }: RatingInput,
): Promise<SavedRating | null> {
  const state = await getReviewState(transaction, mistakeId);
  if (state?.repetitions !== expectedRepetitions) return null;

  const { logId, nextState } = await appendEvent(transaction, mistakeId, state, rating);
  const isNewlyMastered =
    getMistakeStatus(state) !== 'mastered' && getMistakeStatus(nextState) === 'mastered';
  return { logId, mistakeId, rating, isNewlyMastered };
}

export async function undoRating(
  transaction: Transaction,
  { logId, mistakeId }: Pick<SavedRating, 'logId' | 'mistakeId'>,
): Promise<void> {
  await transaction.orm
    .update(reviewLogs)
    .set({ deleted: true, ...incrementVersion(transaction, reviewLogs) })
    .where(eq(reviewLogs.id, logId));
  await refreshSchedule(transaction, mistakeId);
}

export async function setMistakeMastered(
  transaction: Transaction,
  { mistakeId, isMastered }: { mistakeId: string; isMastered: boolean },
): Promise<void> {
  const state = await getReviewState(transaction, mistakeId);
  if (state)
    await appendEvent(transaction, mistakeId, state, isMastered ? 'markMastered' : 'unmaster');
}

const prepareStateSelect = defineQuery((orm) =>
  orm
    .select(scheduleSelection)
    .from(reviewSchedules)
    .where(eq(reviewSchedules.mistakeId, sql.placeholder('mistakeId'))),
);

function getReviewState(
  transaction: Transaction,
  mistakeId: string,
): Promise<ReviewState | undefined> {
  return prepareStateSelect(transaction).get({ mistakeId });
}

const prepareLogInsert = defineQuery((orm) =>
  orm.insert(reviewLogs).values({
    ...createPlaceholders(['id', 'updatedAt', 'writeId']),
    ...createPlaceholders(['mistakeId', 'type', 'reviewedOn', 'intervalAfter']),
    // The event must sort last even when the clock is behind, or a replay would disagree.
    reviewedAt: sql`(
      select max(${sql.placeholder('now')}, coalesce(max(${reviewLogs.reviewedAt}) + 1, 0))
      from ${reviewLogs} where ${reviewLogs.mistakeId} = ${sql.placeholder('mistakeId')}
    )`,
  }),
);

async function appendEvent(
  transaction: Transaction,
  mistakeId: string,
  state: ReviewState,
  type: ReviewEventType,
): Promise<{ logId: string; nextState: ReviewState }> {
  const event = { type, reviewedOn: transaction.today };
  const nextState = applyReviewEvent(state, event);
  const logId = transaction.createId();

  await prepareLogInsert(transaction).run({
    ...event,
    id: logId,
    mistakeId,
    now: transaction.now,
    intervalAfter: nextState.intervalDays,
    ...createVersion(transaction),
  });
  await saveSchedule(transaction, mistakeId, nextState);
  return { logId, nextState };
}
