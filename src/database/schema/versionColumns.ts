import { integer, text } from 'drizzle-orm/sqlite-core';

/**
 * Columns of every synced record. The greatest `(updatedAt, writeId)` wins a conflict.
 *
 * Tables declare no foreign keys and no unique names, because sync delivers records in any order
 * and can deliver two labels of one name.
 */
export const versionColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  writeId: text().notNull(),
  deleted: integer({ mode: 'boolean' }).notNull().default(false),
};
