import { addCalendarDays, type LocalDate } from './dates';
import { applyRating, createSchedule, RATINGS, type Schedule } from './scheduling';

export const REVIEW_EVENT_TYPES = [...RATINGS, 'markMastered', 'unmaster'] as const;
export type ReviewEventType = (typeof REVIEW_EVENT_TYPES)[number];

export const MISTAKE_STATUSES = ['new', 'learning', 'mastered'] as const;
export type MistakeStatus = (typeof MISTAKE_STATUSES)[number];

export type ReviewEvent = { type: ReviewEventType; reviewedOn: LocalDate };

/** The result of applying a mistake's review events in order. */
export type ReviewState = Schedule & {
  /** Set by the user. Unlike mastery by interval, it takes the mistake out of the queue. */
  isMarkedMastered: boolean;
};

const MASTERY_INTERVAL_DAYS = 30;

export function createReviewState(creationDate: LocalDate): ReviewState {
  return { ...createSchedule(creationDate), isMarkedMastered: false };
}

export function applyReviewEvent(
  state: ReviewState,
  { type, reviewedOn }: ReviewEvent,
): ReviewState {
  switch (type) {
    case 'markMastered':
      return { ...state, isMarkedMastered: true };
    case 'unmaster':
      return removeMastery(state, reviewedOn);
    default:
      return { ...state, ...applyRating(state, type, reviewedOn) };
  }
}

export function getMistakeStatus(state: ReviewState): MistakeStatus {
  if (state.isMarkedMastered || state.intervalDays >= MASTERY_INTERVAL_DAYS) return 'mastered';
  return state.repetitions === 0 ? 'new' : 'learning';
}

function removeMastery(state: ReviewState, date: LocalDate): ReviewState {
  if (state.intervalDays < MASTERY_INTERVAL_DAYS) return { ...state, isMarkedMastered: false };
  // With its interval kept, the mistake would still count as mastered.
  return { ...state, isMarkedMastered: false, intervalDays: 1, dueAt: addCalendarDays(date, 1) };
}
