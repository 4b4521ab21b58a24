import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { versionColumns } from './versionColumns';

const labelColumns = {
  ...versionColumns,
  name: text().notNull(),
  color: text().notNull(),
  createdAt: integer().notNull(),
  // The remaining columns are derived by `refreshLabels`.
  normalizedName: text().notNull().default(''),
  searchText: text().notNull().default(''),
  /** The label that the user sees in place of this one; its own id in the usual case. */
  canonicalId: text(),
};

export const subjects = sqliteTable('subjects', {
  ...labelColumns,
  /** Set on a deleted subject: its mistakes belong to this subject. */
  targetSubjectId: text(),
});

export const tags = sqliteTable('tags', labelColumns);
