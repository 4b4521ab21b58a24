import { getSettings, updateSettings } from '../database/settings';
import { compareListing, type Comparison } from './compareListing';
import { createPlan, type KindPlan } from './createPlan';
import { downloadErasures, downloadFiles } from './downloadFiles';
import { extendErasure } from './erasure';
import { createSyncRun, type SyncContext, type SyncOptions, type SyncRun } from './syncContext';
import { removeFiles, uploadFiles } from './uploadFiles';

export type SyncResult = {
  /** The number of files that could not be read or validated. The next run retries them. */
  skippedCount: number;
  /** A deletion was within its undo period; a run after `UNDO_PERIOD_MS` uploads it. */
  hasDeferredDeletion: boolean;
};

/**
 * Makes this device and the store hold the newest version of every record. The caller runs one of
 * `runSync`, `finishPendingErasure`, `deleteAllData` and `applyRetention` at a time.
 */
export async function runSync(
  context: SyncContext,
  options: SyncOptions = {},
): Promise<SyncResult> {
  await finishPendingErasure(context, options);

  const run = createSyncRun(context, options);
  const plans = await downloadNewerFiles(run, await compareListing(run));
  await removeObsoleteFiles(run, plans);
  const notebookPlans = plans.filter((plan) => !isErasurePlan(plan));
  await uploadFiles(run, notebookPlans);

  return {
    skippedCount: run.skippedNames.size,
    hasDeferredDeletion: plans.some((plan) => plan.kind === 'mistake' && plan.hasDeferredUpload),
  };
}

/** Erases the synced copies after `deleteAllData`. It reads no file and writes only erasures. */
export async function finishPendingErasure(
  context: SyncContext,
  options: SyncOptions = {},
): Promise<void> {
  const { pendingErasureAt } = await getSettings(context.database);
  if (pendingErasureAt === null) return;

  const run = createSyncRun(context, options);
  const comparison = await compareListing(run);
  await extendErasure(run, comparison, pendingErasureAt);
  await removeObsoleteFiles(run, await createPlan(run, comparison));
  await run.database.runTransaction(
    (transaction) => updateSettings(transaction, { pendingErasureAt: null }),
    'sync',
  );
}

/**
 * Returns the plan that remains when nothing is left to download. Downloads change the plan: an
 * erasure cancels other downloads, and a restored mistake needs its purged dependents again.
 */
async function downloadNewerFiles(run: SyncRun, comparison: Comparison): Promise<KindPlan[]> {
  for (;;) {
    const plans = await createPlan(run, comparison);
    const downloadPlans = plans.filter(({ downloads }) => downloads.length > 0);
    if (downloadPlans.length === 0) return plans;

    const erasurePlan = downloadPlans.find(isErasurePlan);
    if (erasurePlan) await downloadErasures(run, erasurePlan);
    else await downloadFiles(run, downloadPlans);
  }
}

/** Precedes the other uploads, so that it frees space in a store that is full. */
async function removeObsoleteFiles(run: SyncRun, plans: KindPlan[]): Promise<void> {
  // Without the erasure in the store, another device would upload the erased files again.
  await uploadFiles(run, plans.filter(isErasurePlan));
  await removeFiles(run, plans);
}

function isErasurePlan({ kind }: KindPlan): boolean {
  return kind === 'erasure';
}
