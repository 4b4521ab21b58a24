import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { refreshKnowledgePoints } from '../analyses/analyses';
import type { Transaction } from '../database';
import { refreshLabels } from '../labels/labelWrites';
import { refreshMistake, replaceMistakeTags } from '../mistakes/mistakeWrites';
import { createPlaceholders, createUpsertAssignments, defineQuery } from '../preparedQueries';
import { refreshSchedule } from '../reviews/schedules';
import { versionColumns } from '../schema/versionColumns';
import { refreshSearchIndex } from '../search/searchIndex';
import { isNewerVersion } from '../versions';
import { getVersions } from './recordQueries';
import type { RecordKind, SyncRecord } from './recordSchema';
import { RECORD_TABLES } from './recordTables';

/**
 * Stores those of `records`, all of `kind`, that are newer than the stored version. The versions
 * are compared here because the user may have saved since the run was planned.
 */
export async function mergeRecords(
  transaction: Transaction,
  kind: RecordKind,
  records: SyncRecord[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const versions = await getVersions(transaction, kind, ids);
  const newerRecords = records.filter((record) => isNewerVersion(record, versions.get(record.id)));

  const contentRecords = newerRecords.filter((record) => !isMistakeTombstone(record));
  await upsertRecords(transaction, contentRecords);
  // A deleted mistake keeps its content until retention, so that an open editor can restore it.
  const tombstones = newerRecords.filter(isMistakeTombstone);
  await upsertRecords(transaction, tombstones, Object.keys(versionColumns));

  await refreshDerivedRows(transaction, kind, newerRecords);
}

/** A mistake, its note and its analysis share one id. */
export function getMistakeId(record: SyncRecord): string {
  return 'mistakeId' in record ? record.mistakeId : record.id;
}

function isMistakeTombstone(record: SyncRecord): boolean {
  return record.kind === 'mistake' && record.deleted;
}

/** A placeholder is named by its row index and field, such as `0.updatedAt`. */
const prepareRecordUpsert = defineQuery(
  (orm, kind: RecordKind, rowCount: number, fields: string[], updatedFields: string[]) => {
    const table = RECORD_TABLES[kind];
    const rows = Array.from({ length: rowCount }, (_, index) =>
      createPlaceholders(fields, `${index}.`),
    );
    const set = createUpsertAssignments(updatedFields.filter((field) => field !== 'id'));
    return orm
      .insert<SQLiteTable>(table)
      .values(rows)
      .onConflictDoUpdate({ target: table.id, set });
  },
);

/** An existing row receives `updatedFields`, by default every field of the record. */
async function upsertRecords(
  transaction: Transaction,
  records: SyncRecord[],
  updatedFields?: string[],
): Promise<void> {
  const [firstRecord] = records;
  if (!firstRecord) return;

  const { kind } = firstRecord;
  const columns = getTableColumns(RECORD_TABLES[kind]);
  const fields = Object.keys(firstRecord).filter((field) => field in columns);
  const values: Record<string, unknown> = {};
  records.forEach((record: Record<string, unknown>, index) => {
    for (const field of fields) values[`${index}.${field}`] = record[field];
  });
  const query = prepareRecordUpsert(
    transaction,
    kind,
    records.length,
    fields,
    updatedFields ?? fields,
  );
  await query.run(values);
}

async function refreshDerivedRows(
  transaction: Transaction,
  kind: RecordKind,
  records: SyncRecord[],
): Promise<void> {
  if (kind === 'subject' || kind === 'tag') await refreshLabels(transaction, kind);
  if (kind === 'note') await refreshStoredMistakes(transaction, records, refreshSearchIndex);
  if (kind === 'review') await refreshStoredMistakes(transaction, records, refreshSchedule);

  for (const record of records) {
    if (record.kind === 'analysis') await refreshKnowledgePoints(transaction, record.id);
    if (record.kind === 'mistake') {
      if (!record.deleted) await replaceMistakeTags(transaction, record.id, record.tagIds);
      await refreshMistake(transaction, record.id);
    }
  }
}

/** Skips the mistakes that have not arrived: on a first download, that is all of them. */
async function refreshStoredMistakes(
  transaction: Transaction,
  records: SyncRecord[],
  refreshRows: (transaction: Transaction, mistakeId: string) => Promise<void>,
): Promise<void> {
  const storedMistakes = await getVersions(transaction, 'mistake', records.map(getMistakeId));
  for (const mistakeId of storedMistakes.keys()) await refreshRows(transaction, mistakeId);
}
