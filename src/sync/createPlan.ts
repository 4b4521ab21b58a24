import { findObsoleteDependents } from '../database/sync/dependents';
import { findErasedIds } from '../database/sync/erasures';
import { getVersions, listUndoableDeletionIds } from '../database/sync/recordQueries';
import type { RecordKind } from '../database/sync/recordSchema';
import { RECORD_KINDS } from '../database/sync/recordTables';
import { processInChunks } from '../lib/chunks';
import { type Comparison, type Difference, getDifferences } from './compareListing';
import type { RecordFile } from './fileNames';
import { planRecord, type RecordState, type Upload } from './planRecord';
import { CLOCK_SKEW_MARGIN_MS, RETENTION_MS } from './retentionPeriod';
import { type SyncRun, throwIfAborted } from './syncContext';

/** The work on the records of one kind. */
export type KindPlan = {
  kind: RecordKind;
  downloads: RecordFile[];
  uploads: Upload[];
  removals: RecordFile[];
  hasDeferredUpload: boolean;
};

const PLAN_CHUNK_SIZE = 250;

/** Plans the work on the differences from the current local state, in the order of upload. */
export async function createPlan(run: SyncRun, comparison: Comparison): Promise<KindPlan[]> {
  // Dependents are planned before mistakes, so this is complete by the time that it is read.
  const idsWithDiscardedDependents = new Set<string>();
  const plans: KindPlan[] = [];
  for (const kind of RECORD_KINDS) {
    plans.push(await planKind(run, comparison, kind, idsWithDiscardedDependents));
  }
  return plans;
}

async function planKind(
  run: SyncRun,
  comparison: Comparison,
  kind: RecordKind,
  idsWithDiscardedDependents: Set<string>,
): Promise<KindPlan> {
  const { listedNames } = comparison;
  const runState = { now: run.clock.now(), listedNames, attemptedNames: run.attemptedNames };
  const plan: KindPlan = {
    kind,
    downloads: [],
    uploads: [],
    removals: [],
    hasDeferredUpload: false,
  };

  await processInChunks(getDifferences(comparison, kind), PLAN_CHUNK_SIZE, async (differences) => {
    throwIfAborted(run);
    const records = await loadRecordStates(run, kind, differences, idsWithDiscardedDependents);
    for (const record of records) {
      const { download, upload, removals } = planRecord(record, runState);
      if (download) plan.downloads.push(download);
      if (upload) plan.uploads.push(upload);
      if (removals) plan.removals.push(...removals);
      if (record.isUploadDeferred) plan.hasDeferredUpload = true;
    }
  });
  return plan;
}

/** Also adds the mistakes of listed, discarded dependents to `idsWithDiscardedDependents`. */
async function loadRecordStates(
  { database, clock }: SyncRun,
  kind: RecordKind,
  differences: Difference[],
  idsWithDiscardedDependents: Set<string>,
): Promise<RecordState[]> {
  const ids = differences.map(({ id }) => id);
  const expiredFilter = { kind, since: clock.now() - RETENTION_MS };
  const expiringFilter = { kind, since: expiredFilter.since + CLOCK_SKEW_MARGIN_MS };

  const versions = await getVersions(database, kind, ids);
  const erasedIds = await findErasedIds(database, ids);
  const expiringDependents = await findObsoleteDependents(database, expiringFilter, ids);
  const expiringIds = [...expiringDependents.keys()];
  const expiredDependents = await findObsoleteDependents(database, expiredFilter, expiringIds);
  const undoableIds =
    kind === 'mistake' ? await listUndoableDeletionIds(database, clock.now()) : [];

  return differences.map(({ id, files }) => {
    const expiredDependent = expiredDependents.get(id);
    if (expiredDependent && files.length > 0) {
      idsWithDiscardedDependents.add(expiredDependent.mistakeId);
    }
    return {
      kind,
      files,
      localVersion: versions.get(id),
      isDiscarded: erasedIds.has(id) || expiredDependent !== undefined,
      isUploadDeferred: undoableIds.includes(id) || expiringDependents.has(id),
      hasDiscardedDependents: idsWithDiscardedDependents.has(id),
    };
  });
}
