import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Frame } from '../../domain/geometry';
import type { ErrorType } from '../../domain/mistake';
import { versionColumns } from './versionColumns';

export const mistakes = sqliteTable(
  'mistakes',
  {
    ...versionColumns,
    createdAt: integer().notNull(),
    /** The local date of `createdAt` on the device that saved it; the schedule starts here. */
    createdOn: text().notNull(),
    subjectId: text().notNull(),
    errorType: text().$type<ErrorType>().notNull(),
    imageId: text(),
    answerImageId: text(),
    // Derived by `refreshSearchIndex`.
    title: text().notNull().default(''),
    searchText: text().notNull().default(''),
    imageMasks: text({ mode: 'json' }).$type<Frame[]>().notNull(),
    problemText: text().notNull(),
    ocrRawText: text().notNull(),
    wrongAnswer: text().notNull(),
    correctAnswer: text().notNull(),
    /** Starts the undo period. `updatedAt` cannot, as it may be ahead of this device's clock. */
    locallyDeletedAt: integer(),
  },
  (table) => [
    // Covers the list's filters, so a search scans in display order and stops after one page.
    index('mistakes_newest').on(
      table.deleted,
      table.createdAt,
      table.id,
      table.subjectId,
      table.errorType,
      table.searchText,
    ),
    index('mistakes_subject').on(table.deleted, table.subjectId, table.errorType),
  ],
);

/** A record of its own, with its mistake's id, so that it cannot conflict with other edits. */
export const notes = sqliteTable('notes', { ...versionColumns, text: text().notNull() });

/** Part of the mistake's record. */
export const mistakeTags = sqliteTable(
  'mistake_tags',
  { mistakeId: text().notNull(), tagId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.mistakeId, table.tagId] }),
    index('mistake_tags_tag').on(table.tagId, table.mistakeId),
  ],
);

/** A row is written once the image's files are on this device. */
export const images = sqliteTable(
  'images',
  {
    ...versionColumns,
    mistakeId: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [index('images_mistake').on(table.mistakeId)],
);

/** The inverted index of `mistakes.searchText`. Derived by `refreshSearchIndex`. */
export const mistakeWords = sqliteTable(
  'mistake_words',
  { word: text().notNull(), mistakeId: text().notNull() },
  (table) => [primaryKey({ columns: [table.word, table.mistakeId] })],
);

/** The distinct words of `mistakeWords`, which a search and its typo correction scan. */
export const searchWords = sqliteTable('search_words', {
  word: text().primaryKey(),
  mistakeCount: integer().notNull(),
});
