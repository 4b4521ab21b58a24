import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import { UNDO_PERIOD_MS } from '../../domain/mistake';
import type { Reader } from '../database';
import { isOneOf } from '../listParameters';
import { mistakes, mistakeTags } from '../schema/mistakes';
import type { Version } from '../versions';
import type { RecordKind } from './recordSchema';
import { EMPTY_MISTAKE_CONTENT, RECORD_TABLES } from './recordTables';

export type RecordVersion = Version & { id: string; deleted: boolean };

/** Lists at most `limit` versions, in order of id. */
export function listVersionsAfter(
  reader: Reader,
  kind: RecordKind,
  previousId: string,
  limit: number,
): Promise<RecordVersion[]> {
  return selectVersions(reader, kind, gt(RECORD_TABLES[kind].id, previousId), limit);
}

/** Returns the versions of the records that exist, keyed by id. */
export async function getVersions(
  reader: Reader,
  kind: RecordKind,
  ids: string[],
): Promise<Map<string, RecordVersion>> {
  const condition = isOneOf(RECORD_TABLES[kind].id, ids);
  const versions = await selectVersions(reader, kind, condition, ids.length);
  return new Map(versions.map((version) => [version.id, version]));
}

/** Returns rows that hold every field of their record, for `recordSchema` to parse. */
export function listRecordRows(
  reader: Reader,
  kind: RecordKind,
  ids: string[],
): Promise<RecordVersion[]> {
  if (kind === 'mistake') return listMistakeRows(reader, ids);
  const table = RECORD_TABLES[kind];
  return reader.orm.select().from(table).where(isOneOf(table.id, ids));
}

/** Lists the ids of the mistakes whose deletion the user can still undo. */
export async function listUndoableDeletionIds({ orm }: Reader, now: number): Promise<string[]> {
  // The absolute value keeps a clock that was set back from extending the period.
  const isWithinUndoPeriod = sql`abs(${now} - ${mistakes.locallyDeletedAt}) < ${UNDO_PERIOD_MS}`;
  const rows = await orm
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(and(eq(mistakes.deleted, true), isWithinUndoPeriod));
  return rows.map(({ id }) => id);
}

async function selectVersions(
  { orm }: Reader,
  kind: RecordKind,
  condition: SQL,
  limit: number,
): Promise<RecordVersion[]> {
  const table = RECORD_TABLES[kind];
  // Every run reads every version, and Drizzle's row mapping would take most of that time.
  const rows = await orm.values<[string, number, string, number]>(sql`
    select ${table.id}, ${table.updatedAt}, ${table.writeId}, ${table.deleted}
    from ${table} where ${condition} order by ${table.id} limit ${limit}
  `);
  return rows.map((row) => ({
    id: row[0],
    updatedAt: row[1],
    writeId: row[2],
    deleted: row[3] === 1,
  }));
}

async function listMistakeRows({ orm }: Reader, ids: string[]): Promise<RecordVersion[]> {
  const tagIdsJson = sql<string>`
    json_group_array(${mistakeTags.tagId}) filter (where ${mistakeTags.tagId} is not null)
  `;
  // One statement, so that a concurrent save cannot pair a version with the tags of another.
  const rows = await orm
    .select({ mistake: mistakes, tagIdsJson })
    .from(mistakes)
    .leftJoin(mistakeTags, eq(mistakeTags.mistakeId, mistakes.id))
    .where(isOneOf(mistakes.id, ids))
    .groupBy(mistakes.id);
  return rows.map((row) =>
    row.mistake.deleted
      ? { ...row.mistake, ...EMPTY_MISTAKE_CONTENT, tagIds: [] }
      : { ...row.mistake, tagIds: JSON.parse(row.tagIdsJson) as string[] },
  );
}
