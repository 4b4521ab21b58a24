import { addCalendarDays, type LocalDate } from './dates';

type Streak = { currentDays: number; bestDays: number };

/**
 * `reviewDates` must be distinct and ascending. A streak that ended yesterday is still current,
 * because a review today extends it.
 */
export function calculateStreak(reviewDates: LocalDate[], today: LocalDate): Streak {
  let runLength = 0;
  let bestDays = 0;
  let nextDate = '';

  for (const date of reviewDates) {
    runLength = date === nextDate ? runLength + 1 : 1;
    bestDays = Math.max(bestDays, runLength);
    nextDate = addCalendarDays(date, 1);
  }
  return { currentDays: nextDate >= today ? runLength : 0, bestDays };
}
