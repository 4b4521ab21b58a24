import type { LocalDate } from './dates';
import type { Frame } from './geometry';
import type { StoredImage } from './images';
import type { Label } from './labels';
import type { MistakeStatus, ReviewState } from './reviewEvents';

export const ERROR_TYPES = ['concept', 'calculation', 'careless', 'misread', 'other'] as const;
export type ErrorType = (typeof ERROR_TYPES)[number];

export const ERROR_TYPE_NAMES: Record<ErrorType, string> = {
  concept: 'Concept',
  calculation: 'Calculation',
  careless: 'Careless',
  misread: 'Misread',
  other: 'Other',
};

export const STATUS_NAMES: Record<MistakeStatus, string> = {
  new: 'New',
  learning: 'Learning',
  mastered: 'Mastered',
};

export const MAX_TEXT_LENGTH = 5000;
export const MAX_ANSWER_LENGTH = 2000;

/** How long a deletion can be undone. */
export const UNDO_PERIOD_MS = 5000;

/** Optional text is an empty string when absent. */
export type MistakeContent = {
  problemText: string;
  ocrRawText: string;
  wrongAnswer: string;
  correctAnswer: string;
  notes: string;
  errorType: ErrorType;
  image: StoredImage | null;
  /** Rectangles that hide answers in `image`, in fractions (0 to 1) of its size. */
  imageMasks: Frame[];
  answerImage: StoredImage | null;
};

/** Labels are given by name, and those that do not exist are created with the mistake. */
export type MistakeInput = MistakeContent & { subjectName: string; tagNames: string[] };

export type Mistake = MistakeContent & {
  id: string;
  createdAt: number;
  subject: Label;
  tags: Label[];
  schedule: ReviewState & { status: MistakeStatus };
};

/** The part of a mistake that a list row shows. */
export type MistakeSummary = {
  id: string;
  createdAt: number;
  title: string;
  image: StoredImage | null;
  subject: Label;
  firstTagName: string | null;
  schedule: Pick<Mistake['schedule'], 'dueAt' | 'status' | 'isMarkedMastered'>;
};

/** A mistake matches when it meets every criterion that is present. */
export type MistakeFilter = {
  searchQuery?: string;
  subjectId?: string;
  tagId?: string;
  status?: MistakeStatus;
  errorType?: ErrorType;
  /** A normalized knowledge point name. */
  knowledgePoint?: string;
  /** Matches the review queue of this date, overdue mistakes included. */
  dueOn?: LocalDate;
  excludesMastered?: boolean;
  ids?: string[];
};

export type MistakeSort = 'newest' | 'nextReview';
