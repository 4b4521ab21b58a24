import { type Column, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from './database';

/** Returns the version columns of an inserted record. */
export function createVersion({ now, createId }: Transaction): {
  updatedAt: number;
  writeId: string;
} {
  return { updatedAt: now, writeId: createId() };
}

/** Returns the version columns of an update. `updatedAt` grows even when the clock is behind. */
export function incrementVersion(
  { now, createId }: Transaction,
  table: { updatedAt: Column },
): { updatedAt: SQL; writeId: string } {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)`, writeId: createId() };
}
