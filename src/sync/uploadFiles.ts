import { listRecordRows, type RecordVersion } from '../database/sync/recordQueries';
import { type RecordKind, recordSchema } from '../database/sync/recordSchema';
import { getImagePath } from '../domain/images';
import type { KindPlan } from './createPlan';
import { encodeFile } from './fileContent';
import type { RecordFile } from './fileNames';
import type { Upload } from './planRecord';
import type { SyncRun } from './syncContext';
import { transferInBatches, transferInParallel } from './transfers';

export function uploadFiles(run: SyncRun, plans: KindPlan[]): Promise<void> {
  const groups = plans.map(({ kind, uploads }) => ({ kind, files: uploads }));
  return transferInBatches(run, 'upload', groups, uploadBatch);
}

export function removeFiles(run: SyncRun, plans: KindPlan[]): Promise<void> {
  const groups = plans.map(({ kind, removals }) => ({ kind, files: removals }));
  return transferInBatches(run, 'removal', groups, removeBatch);
}

async function uploadBatch(run: SyncRun, uploads: Upload[], kind: RecordKind): Promise<void> {
  const ids = uploads.map(({ id }) => id);
  const rows = await listRecordRows(run.database, kind, ids);
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  await transferInParallel(run, uploads, async (upload) => {
    const row = rowsById.get(upload.id);
    // A record that the user has changed since the plan is left to the next run.
    if (row?.writeId === upload.writeId) await uploadRow(run, upload, row);
  });
}

async function uploadRow(run: SyncRun, upload: Upload, row: RecordVersion): Promise<void> {
  const bytes = await encodeRow(run, upload.kind, row).catch(() => null);
  if (!bytes) {
    run.skippedNames.add(upload.name);
    return;
  }
  await run.cloudStore.write(upload.name, bytes);
  for (const { name } of upload.supersededFiles) await run.cloudStore.remove(name);
}

/** Rejects when other devices would reject the record, or when an image's file is missing. */
async function encodeRow(run: SyncRun, kind: RecordKind, row: RecordVersion): Promise<Uint8Array> {
  const record = recordSchema.parse({ kind, ...row });
  if (kind !== 'image') return encodeFile({ record, imageBytes: new Uint8Array() });

  const imageBytes = await run.documentStore.readFile(getImagePath(row.id, 'full'));
  return encodeFile({ record, imageBytes });
}

async function removeBatch(run: SyncRun, files: RecordFile[]): Promise<void> {
  await transferInParallel(run, files, ({ name }) => run.cloudStore.remove(name));
}
