import { compactDatabase, findErasedIds } from '../database/sync/erasures';
import { getMistakeId, mergeRecords } from '../database/sync/mergeRecords';
import { getVersions } from '../database/sync/recordQueries';
import type { RecordKind, RecordOfKind, SyncRecord } from '../database/sync/recordSchema';
import { getImagePath } from '../domain/images';
import { CloudStoreError } from '../services/cloudStore/cloudStore';
import { removeStoredImage, storeThumbnail } from '../services/storedImages';
import type { KindPlan } from './createPlan';
import { eraseLocalRecords } from './erasure';
import { decodeFile, type FileContent } from './fileContent';
import { formatFileName, type RecordFile } from './fileNames';
import type { SyncRun } from './syncContext';
import { transferInBatches, transferInParallel } from './transfers';

export async function downloadFiles(run: SyncRun, plans: KindPlan[]): Promise<void> {
  const groups = plans.map(({ kind, downloads }) => ({ kind, files: downloads }));
  // Images come last, so that the notebook is usable while they arrive.
  const textGroups = groups.filter(({ kind }) => kind !== 'image');
  const imageGroups = groups.filter(({ kind }) => kind === 'image');
  await transferInBatches(run, 'download', [...textGroups, ...imageGroups], downloadBatch);
}

export async function downloadErasures(run: SyncRun, plan: KindPlan): Promise<void> {
  await downloadFiles(run, [plan]);
  const isAnyApplied = plan.downloads.some(({ name }) => !run.skippedNames.has(name));
  if (isAnyApplied) await compactDatabase(run.database);
}

async function downloadBatch(run: SyncRun, files: RecordFile[], kind: RecordKind): Promise<void> {
  const contents = await transferInParallel(run, files, (file) => readFile(run, file));
  const records: SyncRecord[] = [];
  for (const { record, imageBytes } of contents.filter((content) => content !== null)) {
    // The row is written last, so that the next run repeats these steps after an interruption.
    if (record.kind === 'erasure') await eraseLocalRecords(run, record.recordIds);
    const isComplete = record.kind !== 'image' || (await storeImageFiles(run, record, imageBytes));
    if (isComplete) records.push(record);
  }
  if (records.length === 0) return;

  await run.database.runTransaction(
    (transaction) => mergeRecords(transaction, kind, records),
    'sync',
  );
  // A device that had not seen an erasure may have added reviews or images to an erased mistake.
  await eraseLocalRecords(run, await findErasedIds(run.database, records.map(getMistakeId)));
}

/** Returns null for a file that is skipped, or that another device has removed since the listing. */
async function readFile(run: SyncRun, file: RecordFile): Promise<FileContent | null> {
  run.attemptedNames.add(file.name);
  try {
    const bytes = await run.cloudStore.read(file.name);
    return bytes && decodeFile(file, bytes);
  } catch (error) {
    if (error instanceof CloudStoreError) throw error;
    run.skippedNames.add(file.name);
    return null;
  }
}

/** Returns false, and skips the file, when `bytes` cannot be decoded as an image. */
async function storeImageFiles(
  run: SyncRun,
  image: RecordOfKind<'image'>,
  bytes: Uint8Array,
): Promise<boolean> {
  const storedVersions = await getVersions(run.database, 'image', [image.id]);
  if (storedVersions.has(image.id)) return true;

  await run.documentStore.writeFile(getImagePath(image.id, 'full'), bytes);
  try {
    await storeThumbnail(run, image.id, { width: image.width, height: image.height });
    return true;
  } catch {
    await removeStoredImage(run.documentStore, image.id);
    run.skippedNames.add(formatFileName('image', image));
    return false;
  }
}
