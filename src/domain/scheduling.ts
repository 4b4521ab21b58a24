import { addCalendarDays, type LocalDate } from './dates';

export const RATINGS = ['forgot', 'hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

export type Schedule = {
  intervalDays: number;
  ease: number;
  dueAt: LocalDate;
  /** The number of reviews, whatever their rating. */
  repetitions: number;
  lapses: number;
};

const MAX_INTERVAL_DAYS = 180;
const INITIAL_EASE = 2.5;

// Factors are whole percentages, because Math.ceil(25 * 2.2) is 56 in floating point.
const MIN_EASE_PERCENT = 130;
const HARD_FACTOR_PERCENT = 120;
const EASY_BONUS_PERCENT = 130;
const EASE_CHANGE_PERCENT: Record<Rating, number> = { forgot: -20, hard: 0, good: 0, easy: 15 };

export function createSchedule(creationDate: LocalDate): Schedule {
  return {
    intervalDays: 1,
    ease: INITIAL_EASE,
    dueAt: addCalendarDays(creationDate, 1),
    repetitions: 0,
    lapses: 0,
  };
}

export function applyRating(schedule: Schedule, rating: Rating, reviewDate: LocalDate): Schedule {
  const easePercent = Math.round(schedule.ease * 100);
  const exactIntervalDays = scaleInterval(schedule.intervalDays, easePercent, rating);
  const intervalDays = Math.min(Math.ceil(exactIntervalDays), MAX_INTERVAL_DAYS);

  return {
    intervalDays,
    ease: Math.max(easePercent + EASE_CHANGE_PERCENT[rating], MIN_EASE_PERCENT) / 100,
    dueAt: addCalendarDays(reviewDate, intervalDays),
    repetitions: schedule.repetitions + 1,
    lapses: schedule.lapses + (rating === 'forgot' ? 1 : 0),
  };
}

function scaleInterval(intervalDays: number, easePercent: number, rating: Rating): number {
  switch (rating) {
    case 'forgot':
      return 1;
    case 'hard':
      return (intervalDays * HARD_FACTOR_PERCENT) / 100;
    case 'good':
      return (intervalDays * easePercent) / 100;
    case 'easy':
      return (intervalDays * easePercent * EASY_BONUS_PERCENT) / (100 * 100);
  }
}
