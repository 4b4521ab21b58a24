import pMap, { pMapSkip } from 'p-map';

import type { RecordKind } from '../database/sync/recordSchema';
import { processInChunks } from '../lib/chunks';
import { type SyncProgress, type SyncRun, throwIfAborted } from './syncContext';

const MAX_PARALLEL_TRANSFERS = 6;

/** A batch is held in memory and saved in one transaction, which the user's queries wait for. */
const BATCH_SIZES: Record<RecordKind, number> = {
  erasure: 1,
  subject: 12,
  tag: 12,
  image: 4,
  note: 30,
  analysis: 20,
  review: 60,
  mistake: 12,
  summary: 12,
};

/** Runs one phase of a sync, a batch at a time, and reports its progress. */
export async function transferInBatches<File>(
  run: SyncRun,
  phase: SyncProgress['phase'],
  groups: { kind: RecordKind; files: File[] }[],
  transferBatch: (run: SyncRun, files: File[], kind: RecordKind) => Promise<void>,
): Promise<void> {
  const totalCount = groups.reduce((count, { files }) => count + files.length, 0);
  if (totalCount === 0) return;

  let completedCount = 0;
  run.onProgress?.({ phase, completedCount, totalCount });
  for (const { kind, files } of groups) {
    await processInChunks(files, BATCH_SIZES[kind], async (batch) => {
      await transferBatch(run, batch, kind);
      completedCount += batch.length;
      run.onProgress?.({ phase, completedCount, totalCount });
    });
  }
}

/** Starts no transfer after a failure, and rejects only when those in progress have ended. */
export async function transferInParallel<File, Result>(
  run: SyncRun,
  files: File[],
  transferFile: (file: File) => Promise<Result>,
): Promise<Result[]> {
  const errors: unknown[] = [];

  async function attemptTransfer(file: File): Promise<Result | typeof pMapSkip> {
    try {
      throwIfAborted(run);
      return errors.length === 0 ? await transferFile(file) : pMapSkip;
    } catch (error) {
      errors.push(error);
      return pMapSkip;
    }
  }

  const results = await pMap(files, attemptTransfer, { concurrency: MAX_PARALLEL_TRANSFERS });
  if (errors.length > 0) throw errors[0];
  return results;
}
