import {
  dropRecords,
  findErasedIds,
  insertErasures,
  listAffectedImageIds,
} from '../database/sync/erasures';
import { RECORD_KINDS } from '../database/sync/recordTables';
import { processInChunks } from '../lib/chunks';
import { removeStoredImage } from '../services/storedImages';
import { addDifference, type Comparison, getDifferences } from './compareListing';
import { type SyncRun, throwIfAborted } from './syncContext';

const ERASURE_CHUNK_SIZE = 100;

/** Removes the records of `ids` from this device, with their dependents and image files. */
export function eraseLocalRecords(run: SyncRun, ids: Iterable<string>): Promise<void> {
  const { database, documentStore } = run;
  return processInChunks(ids, ERASURE_CHUNK_SIZE, async (chunk) => {
    throwIfAborted(run);
    // Files go first: once the rows are gone, nothing refers to them.
    for (const imageId of await listAffectedImageIds(database, chunk)) {
      await removeStoredImage(documentStore, imageId);
    }
    await database.runTransaction((transaction) => dropRecords(transaction, chunk), 'sync');
  });
}

/**
 * Extends a pending erasure to the records in the store that this device had not downloaded.
 * Records that were written only after `erasedAt` are new work from another device, and stay.
 */
export async function extendErasure(
  run: SyncRun,
  comparison: Comparison,
  erasedAt: number,
): Promise<void> {
  const remainingIds = new Set<string>();
  for (const kind of RECORD_KINDS) {
    if (kind === 'erasure') continue;
    await processInChunks(getDifferences(comparison, kind), ERASURE_CHUNK_SIZE, async (chunk) => {
      const olderIds = chunk
        .filter(({ files }) => files.some(({ updatedAt }) => updatedAt <= erasedAt))
        .map(({ id }) => id);
      const erasedIds = await findErasedIds(run.database, olderIds);
      for (const id of olderIds) if (!erasedIds.has(id)) remainingIds.add(id);
    });
  }
  if (remainingIds.size === 0) return;

  const ids = [...remainingIds];
  const erasureIds = await run.database.runTransaction(
    (transaction) => insertErasures(transaction, ids),
    'sync',
  );
  // The new erasures have to be uploaded by this run, before it removes the files that they cover.
  for (const id of erasureIds) addDifference(comparison, 'erasure', id);
  await eraseLocalRecords(run, ids);
}
