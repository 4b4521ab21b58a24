import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Reader } from '../database';
import { isOneOf } from '../listParameters';
import { mistakes } from '../schema/mistakes';
import { erasedIds, purgedDependents } from '../schema/sync';
import type { RecordKind } from './recordSchema';
import { RECORD_TABLES } from './recordTables';

/**
 * A dependent is a record that belongs to a mistake. It is obsolete while that mistake is deleted
 * or erased; an image is also obsolete while its mistake does not refer to it.
 *
 * Dependents get no tombstones when they are purged. A device that has missed the restoration of
 * a mistake purges them wrongly, and it must be able to download them again.
 */
export type Dependent = { id: string; mistakeId: string; updatedAt: number };

export const DEPENDENT_KINDS: RecordKind[] = ['image', 'note', 'analysis', 'review'];

type DependentTable = SQLiteTable & {
  id: SQLiteColumn;
  updatedAt: SQLiteColumn;
  mistakeId?: SQLiteColumn;
};

/** Matches the dependents of `kind` that have been obsolete since `since` or earlier. */
type ObsoleteFilter = { kind: RecordKind; since: number };

/** Lists at most `limit` obsolete dependents that have not been purged. */
export function listObsoleteDependents(
  reader: Reader,
  filter: ObsoleteFilter,
  limit: number,
): Promise<Dependent[]> {
  const table = RECORD_TABLES[filter.kind];
  return selectDependents(reader, table, isObsolete(table, filter), limit);
}

/** Returns those of `ids` that are obsolete dependents, purged or not, keyed by id. */
export async function findObsoleteDependents(
  reader: Reader,
  filter: ObsoleteFilter,
  ids: string[],
): Promise<Map<string, Dependent>> {
  const dependents = new Map<string, Dependent>();
  if (ids.length === 0 || !DEPENDENT_KINDS.includes(filter.kind)) return dependents;

  for (const table of [RECORD_TABLES[filter.kind], purgedDependents]) {
    const condition = sql`${isOneOf(table.id, ids)} and (${isObsolete(table, filter)})`;
    const rows = await selectDependents(reader, table, condition, ids.length);
    for (const row of rows) dependents.set(row.id, row);
  }
  return dependents;
}

function selectDependents(
  { orm }: Reader,
  table: DependentTable,
  condition: SQL,
  limit: number,
): Promise<Dependent[]> {
  return orm
    .select({
      id: sql<string>`${table.id}`,
      mistakeId: sql<string>`${getMistakeIdColumn(table)}`,
      updatedAt: sql<number>`${table.updatedAt}`,
    })
    .from(table)
    .where(condition)
    .limit(limit);
}

function getMistakeIdColumn(table: DependentTable): SQLiteColumn {
  return table.mistakeId ?? table.id;
}

function isObsolete(table: DependentTable, { kind, since }: ObsoleteFilter): SQL {
  const mistakeId = getMistakeIdColumn(table);
  const isMistakeRemoved = sql`
    ${mistakeId} in (select ${erasedIds.id} from ${erasedIds}) or ${mistakeId} in (
      select ${mistakes.id} from ${mistakes}
      where ${mistakes.deleted} = 1 and ${mistakes.updatedAt} <= ${since}
    )
  `;
  if (kind !== 'image') return isMistakeRemoved;
  return sql`${isMistakeRemoved} or (${isReplacedImage(table, since)})`;
}

/** The image's own age counts too, because it can arrive before the edit that refers to it. */
function isReplacedImage(table: DependentTable, since: number): SQL {
  return sql`
    ${table.updatedAt} <= ${since} and exists (
      select 1 from ${mistakes}
      where ${mistakes.id} = ${getMistakeIdColumn(table)} and ${mistakes.updatedAt} <= ${since}
        and ${mistakes.imageId} is not ${table.id} and ${mistakes.answerImageId} is not ${table.id}
    )
  `;
}
