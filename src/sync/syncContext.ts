import type { Database } from '../database/database';
import type { CloudStore } from '../services/cloudStore/cloudStore';
import type { Services } from '../services/services';
import { SyncAbortedError } from './syncErrors';

/** The notebook on this device. */
export type LocalContext = Pick<Services, 'clock' | 'documentStore'> & { database: Database };

export type SyncContext = LocalContext &
  Pick<Services, 'imageProcessor'> & { cloudStore: CloudStore };

/** Counts the files of one phase. */
export type SyncProgress = {
  phase: 'download' | 'upload' | 'removal';
  completedCount: number;
  totalCount: number;
};

export type SyncOptions = { signal?: AbortSignal; onProgress?(progress: SyncProgress): void };

/** The state of one run. Nothing of it is stored, so an interrupted run is safe to repeat. */
export type SyncRun = SyncContext &
  SyncOptions & {
    /** The files that this run has read or failed to read. */
    attemptedNames: Set<string>;
    skippedNames: Set<string>;
  };

export function createSyncRun(context: SyncContext, options: SyncOptions): SyncRun {
  return { ...context, ...options, attemptedNames: new Set(), skippedNames: new Set() };
}

export function throwIfAborted({ signal }: SyncRun): void {
  if (signal?.aborted) throw new SyncAbortedError();
}
