import { and, eq, inArray } from 'drizzle-orm';

import type { LocalDate } from '../../domain/dates';
import { RATINGS } from '../../domain/scheduling';
import { calculateStreak } from '../../domain/streak';
import type { Reader } from '../database';
import type { CountedLabel } from '../labels/labelQueries';
import { countMistakesBySubject, hasMistakes } from '../mistakes/mistakeList';
import { reviewLogs } from '../schema/reviews';
import { listReviewDates } from './reviewHistory';
import { type DailyDueCount, getDueForecast, getEarliestDueDate } from './reviewQueue';

const FORECAST_DAY_COUNT = 7;

/** What the Review tab shows above its queue. */
export type ReviewOverview = {
  hasMistakes: boolean;
  /** The subjects that have a mistake due, largest count first. */
  dueSubjects: CountedLabel[];
  earliestDueDate: LocalDate | null;
  forecast: DailyDueCount[];
  reviewDates: LocalDate[];
};

/** What the summary of a review shows besides its own ratings. */
export type DailyProgress = {
  dueTodayCount: number;
  dueTomorrowCount: number;
  ratedTodayCount: number;
  streakDays: number;
};

export async function getReviewOverview(reader: Reader, today: LocalDate): Promise<ReviewOverview> {
  return {
    hasMistakes: await hasMistakes(reader),
    dueSubjects: await countMistakesBySubject(reader, { dueOn: today }),
    earliestDueDate: await getEarliestDueDate(reader),
    forecast: await getDueForecast(reader, today, FORECAST_DAY_COUNT),
    reviewDates: await listReviewDates(reader),
  };
}

export async function getDailyProgress(reader: Reader, today: LocalDate): Promise<DailyProgress> {
  const [dueToday, dueTomorrow] = await getDueForecast(reader, today, 2);
  return {
    dueTodayCount: dueToday?.dueCount ?? 0,
    dueTomorrowCount: dueTomorrow?.dueCount ?? 0,
    ratedTodayCount: await countRatings(reader, today),
    streakDays: calculateStreak(await listReviewDates(reader), today).currentDays,
  };
}

function countRatings({ orm }: Reader, date: LocalDate): Promise<number> {
  return orm.$count(
    reviewLogs,
    and(
      eq(reviewLogs.deleted, false),
      eq(reviewLogs.reviewedOn, date),
      inArray(reviewLogs.type, RATINGS),
    ),
  );
}
