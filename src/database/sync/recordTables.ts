import { analyses, weakSummaries } from '../schema/analyses';
import { subjects, tags } from '../schema/labels';
import { images, mistakes, notes } from '../schema/mistakes';
import { reviewLogs } from '../schema/reviews';
import { erasures } from '../schema/sync';
import type { RecordKind } from './recordSchema';

export const RECORD_TABLES = {
  erasure: erasures,
  subject: subjects,
  tag: tags,
  image: images,
  note: notes,
  analysis: analyses,
  review: reviewLogs,
  mistake: mistakes,
  summary: weakSummaries,
} satisfies Record<RecordKind, unknown>;

/** In upload order. A mistake follows its labels and dependents, so that it appears complete. */
export const RECORD_KINDS = Object.keys(RECORD_TABLES) as RecordKind[];

/** The content columns of a mistake's tombstone. */
export const EMPTY_MISTAKE_CONTENT = {
  errorType: 'other',
  imageId: null,
  answerImageId: null,
  imageMasks: [],
  problemText: '',
  ocrRawText: '',
  wrongAnswer: '',
  correctAnswer: '',
} satisfies Partial<typeof mistakes.$inferInsert>;
