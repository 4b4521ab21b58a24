import { getTableName, or, type SQL, sql } from 'drizzle-orm';

import { splitIntoChunks } from '../../lib/chunks';
import type { Database, Reader, Transaction } from '../database';
import { refreshLabels } from '../labels/labelWrites';
import { isOneOf } from '../listParameters';
import { refreshMistake } from '../mistakes/mistakeWrites';
import { analysisRequests, mistakeKnowledgePoints } from '../schema/analyses';
import { images, mistakes, mistakeTags } from '../schema/mistakes';
import { settings } from '../schema/settings';
import { erasedIds, erasures } from '../schema/sync';
import { createVersion } from '../versions';
import { RECORD_TABLES } from './recordTables';

/** Keeps an erasure file quick to validate, and far below the server's size limit. */
const MAX_IDS_PER_ERASURE = 2000;

const ERASABLE_TABLES = Object.values(RECORD_TABLES).filter((table) => table !== erasures);
const PRESERVED_TABLE_NAMES: string[] = [settings, erasures, erasedIds].map(getTableName);

/** Stores the erasure records that tell other devices to drop `ids`, and returns their ids. */
export async function insertErasures(transaction: Transaction, ids: string[]): Promise<string[]> {
  const erasureIds: string[] = [];
  for (const recordIds of splitIntoChunks(ids, MAX_IDS_PER_ERASURE)) {
    const id = transaction.createId();
    await transaction.orm.insert(erasures).values({ id, recordIds, ...createVersion(transaction) });
    erasureIds.push(id);
  }
  return erasureIds;
}

export async function insertErasedIds({ orm }: Transaction, ids: string[]): Promise<void> {
  await orm.run(
    sql`insert or ignore into ${erasedIds} select value from json_each(${JSON.stringify(ids)})`,
  );
}

/** Returns those of `ids` that have been erased. */
export async function findErasedIds({ orm }: Reader, ids: string[]): Promise<Set<string>> {
  const rows = await orm.select().from(erasedIds).where(isOneOf(erasedIds.id, ids));
  return new Set(rows.map(({ id }) => id));
}

export async function listErasableIds({ orm }: Reader): Promise<string[]> {
  const selections = ERASABLE_TABLES.map((table) => sql`select ${table.id} from ${table}`);
  const rows = await orm.values<[string]>(sql.join(selections, sql` union `));
  return rows.flat();
}

/** Lists the ids of the images that `dropRecords` removes for `ids`. */
export async function listAffectedImageIds({ orm }: Reader, ids: string[]): Promise<string[]> {
  const rows = await orm.select({ id: images.id }).from(images).where(isAffected(images, ids));
  return rows.map(({ id }) => id);
}

/** Removes the records of `ids` with their dependents, and marks all of them as erased. */
export async function dropRecords(transaction: Transaction, ids: string[]): Promise<void> {
  const { orm } = transaction;
  await dropDerivedMistakeRows(transaction, ids);
  await insertErasedIds(transaction, ids);
  for (const table of ERASABLE_TABLES) {
    const rows = await orm.delete(table).where(isAffected(table, ids)).returning({ id: table.id });
    const droppedIds = rows.map(({ id }) => id);
    if (droppedIds.length > 0) await insertErasedIds(transaction, droppedIds);
  }
  await refreshLabels(transaction, 'subject');
  await refreshLabels(transaction, 'tag');
}

/** Reads the table names from SQLite, so that a table added later cannot be forgotten. */
export async function clearNotebookTables({ orm }: Transaction): Promise<void> {
  const rows = await orm.values<[string]>(
    sql`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`,
  );
  for (const name of rows.flat()) {
    if (!PRESERVED_TABLE_NAMES.includes(name))
      await orm.run(sql`delete from ${sql.identifier(name)}`);
  }
}

/** Deleted rows stay readable in free pages and in the WAL until both files are rewritten. */
export async function compactDatabase({ orm }: Database): Promise<void> {
  await orm.run(sql`vacuum`);
  await orm.run(sql`pragma wal_checkpoint(truncate)`);
}

function isAffected(table: (typeof ERASABLE_TABLES)[number], ids: string[]): SQL | undefined {
  const hasListedId = isOneOf(table.id, ids);
  return 'mistakeId' in table ? or(hasListedId, isOneOf(table.mistakeId, ids)) : hasListedId;
}

async function dropDerivedMistakeRows(transaction: Transaction, ids: string[]): Promise<void> {
  const { orm } = transaction;
  // Refreshing a deleted mistake removes its schedule and its search words.
  const deletedMistakes = await orm
    .update(mistakes)
    .set({ deleted: true })
    .where(isOneOf(mistakes.id, ids))
    .returning({ id: mistakes.id });
  for (const { id } of deletedMistakes) await refreshMistake(transaction, id);

  for (const table of [mistakeTags, mistakeKnowledgePoints, analysisRequests]) {
    await orm.delete(table).where(isOneOf(table.mistakeId, ids));
  }
}
