import { type Column, type SQL, sql } from 'drizzle-orm';

import type { Transaction } from './database';

export type Version = { updatedAt: number; writeId: string };

/** Returns the version columns of an inserted record. */
export function createVersion({ now, createId }: Transaction): Version {
  return { updatedAt: now, writeId: createId() };
}

/** Returns the version columns of an update. `updatedAt` grows even when the clock is behind. */
export function incrementVersion(
  { now, createId }: Transaction,
  table: { updatedAt: Column },
): { updatedAt: SQL; writeId: string } {
  return { updatedAt: sql`max(${now}, ${table.updatedAt} + 1)`, writeId: createId() };
}

/** Returns a positive number when `first` wins a conflict, and 0 for the same write. */
export function compareVersions(first: Version, second: Version): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.writeId === second.writeId) return 0;
  return first.writeId > second.writeId ? 1 : -1;
}

export function isNewerVersion(version: Version, storedVersion: Version | undefined): boolean {
  return !storedVersion || compareVersions(version, storedVersion) > 0;
}
