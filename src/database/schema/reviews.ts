import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MistakeStatus, ReviewEventType } from '../../domain/reviewEvents';
import { versionColumns } from './versionColumns';

/** Ratings, and the user's changes of mastery. An undone rating is `deleted`. */
export const reviewLogs = sqliteTable(
  'review_logs',
  {
    ...versionColumns,
    mistakeId: text().notNull(),
    type: text().$type<ReviewEventType>().notNull(),
    reviewedAt: integer().notNull(),
    reviewedOn: text().notNull(),
    /** Derived by `refreshSchedule`. */
    intervalAfter: integer().notNull().default(0),
  },
  (table) => [
    index('review_logs_mistake').on(table.mistakeId, table.reviewedAt),
    index('review_logs_date').on(table.deleted, table.reviewedOn, table.type),
  ],
);

/** Derived from the review log, and present only for mistakes that are not deleted. */
export const reviewSchedules = sqliteTable(
  'review_schedules',
  {
    mistakeId: text().primaryKey(),
    intervalDays: integer().notNull(),
    ease: real().notNull(),
    dueAt: text().notNull(),
    repetitions: integer().notNull(),
    lapses: integer().notNull(),
    isMarkedMastered: integer({ mode: 'boolean' }).notNull(),
    status: text().$type<MistakeStatus>().notNull(),
  },
  (table) => [
    index('review_schedules_queue').on(table.isMarkedMastered, table.dueAt, table.mistakeId),
  ],
);
