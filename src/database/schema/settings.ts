import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per setting that has been written; the others have their default. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
