import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { versionColumns } from './versionColumns';

/** The record of "Delete all data". Every device drops the records that it lists. */
export const erasures = sqliteTable('erasures', {
  ...versionColumns,
  recordIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The ids in `erasures`, and those of the reviews and images of erased mistakes. */
export const erasedIds = sqliteTable('erased_ids', { id: text().primaryKey() });

/**
 * The dependents that retention has removed from this device. A file name does not contain the
 * mistake's id, so without this row sync would download the file again instead of removing it.
 */
export const purgedDependents = sqliteTable('purged_dependents', {
  id: text().primaryKey(),
  mistakeId: text().notNull(),
  updatedAt: integer().notNull(),
});
