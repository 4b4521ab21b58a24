import { DEPENDENT_KINDS, listObsoleteDependents } from '../database/sync/dependents';
import type { RecordKind } from '../database/sync/recordSchema';
import {
  clearMistakeContent,
  deleteSummaries,
  listExpiredMistakeIds,
  listSupersededSummaryIds,
  purgeDependents,
} from '../database/sync/retention';
import { removeStoredImage } from '../services/storedImages';
import { RETENTION_MS } from './retentionPeriod';
import type { LocalContext } from './syncContext';

const PURGE_BATCH_SIZE = 100;

/**
 * Removes from this device what was deleted or replaced 30 days ago, and superseded summaries.
 * Call it at launch, when no editor can be open on a deleted mistake, with sync on or off.
 */
export async function applyRetention(context: LocalContext): Promise<void> {
  const { database, clock } = context;
  const since = clock.now() - RETENTION_MS;
  for (const kind of DEPENDENT_KINDS) await purgeObsoleteDependents(context, kind, since);

  const mistakeIds = await listExpiredMistakeIds(database, since);
  if (mistakeIds.length > 0) {
    await database.runTransaction((transaction) => clearMistakeContent(transaction, mistakeIds));
  }
  const summaryIds = await listSupersededSummaryIds(database);
  if (summaryIds.length > 0) {
    await database.runTransaction((transaction) => deleteSummaries(transaction, summaryIds));
  }
}

async function purgeObsoleteDependents(
  { database, documentStore }: LocalContext,
  kind: RecordKind,
  since: number,
): Promise<void> {
  for (;;) {
    const dependents = await listObsoleteDependents(database, { kind, since }, PURGE_BATCH_SIZE);
    if (dependents.length === 0) return;

    if (kind === 'image') {
      for (const { id } of dependents) await removeStoredImage(documentStore, id);
    }
    await database.runTransaction((transaction) => purgeDependents(transaction, kind, dependents));
  }
}
