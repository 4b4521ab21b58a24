import { and, desc, eq, isNotNull, lte, ne, or } from 'drizzle-orm';

import { refreshKnowledgePoints } from '../analyses/analyses';
import type { Reader, Transaction } from '../database';
import { isOneOf } from '../listParameters';
import { analysisRequests, weakSummaries } from '../schema/analyses';
import { mistakes, mistakeTags } from '../schema/mistakes';
import { purgedDependents } from '../schema/sync';
import { incrementVersion } from '../versions';
import type { Dependent } from './dependents';
import type { RecordKind } from './recordSchema';
import { EMPTY_MISTAKE_CONTENT, RECORD_TABLES } from './recordTables';

export async function purgeDependents(
  transaction: Transaction,
  kind: RecordKind,
  dependents: Dependent[],
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const ids = dependents.map(({ id }) => id);
  await transaction.orm.insert(purgedDependents).values(dependents).onConflictDoNothing();
  await transaction.orm.delete(table).where(isOneOf(table.id, ids));
  if (kind !== 'analysis') return;
  for (const id of ids) await refreshKnowledgePoints(transaction, id);
}

/** Lists the ids of the mistakes that were deleted at `since` or earlier and still have content. */
export async function listExpiredMistakeIds({ orm }: Reader, since: number): Promise<string[]> {
  const { problemText, ocrRawText, wrongAnswer, correctAnswer, imageId } = mistakes;
  const hasContent = or(
    ...[problemText, ocrRawText, wrongAnswer, correctAnswer].map((column) => ne(column, '')),
    isNotNull(imageId),
  );
  const rows = await orm
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(and(eq(mistakes.deleted, true), lte(mistakes.updatedAt, since), hasContent));
  return rows.map(({ id }) => id);
}

/** Keeps each version: the synced tombstone has had no content from the start. */
export async function clearMistakeContent({ orm }: Transaction, ids: string[]): Promise<void> {
  await orm.update(mistakes).set(EMPTY_MISTAKE_CONTENT).where(isOneOf(mistakes.id, ids));
  await orm.delete(mistakeTags).where(isOneOf(mistakeTags.mistakeId, ids));
  await orm.delete(analysisRequests).where(isOneOf(analysisRequests.mistakeId, ids));
}

export async function listSupersededSummaryIds({ orm }: Reader): Promise<string[]> {
  const rows = await orm
    .select({ id: weakSummaries.id })
    .from(weakSummaries)
    .where(eq(weakSummaries.deleted, false))
    .orderBy(desc(weakSummaries.generatedAt), desc(weakSummaries.id));
  return rows.slice(1).map(({ id }) => id);
}

export async function deleteSummaries(transaction: Transaction, ids: string[]): Promise<void> {
  const version = incrementVersion(transaction, weakSummaries);
  await transaction.orm
    .update(weakSummaries)
    .set({ deleted: true, text: '', topPoints: [], ...version })
    .where(isOneOf(weakSummaries.id, ids));
}
