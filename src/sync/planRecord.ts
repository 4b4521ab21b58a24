import type { RecordVersion } from '../database/sync/recordQueries';
import type { RecordKind } from '../database/sync/recordSchema';
import { compareVersions, isNewerVersion } from '../database/versions';
import { formatFileName, NO_EXPIRY, type RecordFile } from './fileNames';
import { RETENTION_MS } from './retentionPeriod';

/** `supersededFiles` may be removed once this file is written. */
export type Upload = RecordFile & { supersededFiles: RecordFile[] };

type RecordActions = { download?: RecordFile; upload?: Upload; removals?: RecordFile[] };

export type RecordState = {
  kind: RecordKind;
  files: RecordFile[];
  localVersion: RecordVersion | undefined;
  /** The record is erased, or is a dependent whose retention has ended. */
  isDiscarded: boolean;
  isUploadDeferred: boolean;
  /** The store holds discarded dependents of this mistake: some device may lack its tombstone. */
  hasDiscardedDependents: boolean;
};

type RunState = { now: number; listedNames: Set<string>; attemptedNames: Set<string> };

/** Decides what a run does next with one record. */
export function planRecord(record: RecordState, runState: RunState): RecordActions {
  const { files, localVersion } = record;
  if (record.isDiscarded) return { removals: files };

  const newerFiles = files.filter((file) => isNewerVersion(file, localVersion));
  if (localVersion && newerFiles.length === 0) {
    return planLocalWinner(record, localVersion, runState);
  }
  // When the newest file is unreadable, the one before it is better than nothing.
  const unreadFiles = newerFiles.filter((file) => !runState.attemptedNames.has(file.name));
  return { download: unreadFiles.sort(compareVersions).at(-1) };
}

function planLocalWinner(
  { kind, files, isUploadDeferred, hasDiscardedDependents }: RecordState,
  version: RecordVersion,
  { now, listedNames }: RunState,
): RecordActions {
  const supersededFiles = files.filter((file) => isNewerVersion(version, file));
  const currentFiles = files.filter((file) => !isNewerVersion(version, file));

  if (currentFiles.length > 0 || listedNames.has(formatFileName(kind, version))) {
    const expiredFiles = currentFiles.filter((file) => isFileExpired(file, now));
    return { removals: [...supersededFiles, ...expiredFiles] };
  }
  if (isUploadDeferred) return {};

  // Mistakes resolve their subject through its tombstone, so that one has to stay.
  const canExpire = version.deleted && kind !== 'subject';
  const isOldTombstone = canExpire && version.updatedAt + RETENTION_MS <= now;
  if (isOldTombstone && supersededFiles.length === 0 && !hasDiscardedDependents) return {};

  const expiresAt = canExpire ? now + RETENTION_MS : NO_EXPIRY;
  const name = formatFileName(kind, version, expiresAt);
  return { upload: { kind, name, expiresAt, supersededFiles, ...version } };
}

function isFileExpired({ expiresAt }: RecordFile, now: number): boolean {
  return expiresAt !== NO_EXPIRY && expiresAt <= now;
}
