import { and, eq, sql } from 'drizzle-orm';

import type { Analysis } from '../../domain/analysis';
import { normalizeName } from '../../domain/text';
import type { Reader, Transaction } from '../database';
import { isOneOf } from '../listParameters';
import { createPlaceholders, defineQuery } from '../preparedQueries';
import { analyses, mistakeKnowledgePoints } from '../schema/analyses';
import { createVersion, incrementVersion } from '../versions';
import { deleteAnalysisRequest } from './analysisRequests';

export async function getAnalysis(reader: Reader, mistakeId: string): Promise<Analysis | null> {
  const analysesByMistakeId = await getAnalyses(reader, [mistakeId]);
  return analysesByMistakeId.get(mistakeId) ?? null;
}

const prepareAnalysisSelect = defineQuery((orm) =>
  orm
    .select({
      id: analyses.id,
      cause: analyses.cause,
      solutionSteps: analyses.solutionSteps,
      knowledgePoints: analyses.knowledgePoints,
      suggestion: analyses.suggestion,
      model: analyses.model,
      createdAt: analyses.createdAt,
    })
    .from(analyses)
    .where(and(isOneOf(analyses.id, sql.placeholder('mistakeIds')), eq(analyses.deleted, false))),
);

/** Returns the analyses that exist, keyed by mistake id. */
export async function getAnalyses(
  reader: Reader,
  mistakeIds: string[],
): Promise<Map<string, Analysis>> {
  const rows = await prepareAnalysisSelect(reader).all({ mistakeIds });
  return new Map(rows.map(({ id, ...analysis }) => [id, analysis]));
}

/** Replaces the mistake's previous analysis and completes its request. */
export async function saveAnalysis(
  transaction: Transaction,
  mistakeId: string,
  result: Omit<Analysis, 'createdAt'>,
): Promise<void> {
  const knowledgePoints = [...new Set(result.knowledgePoints.map(normalizeName))].filter(Boolean);
  const columns = { ...result, knowledgePoints, createdAt: transaction.now, deleted: false };

  await transaction.orm
    .insert(analyses)
    .values({ ...columns, id: mistakeId, ...createVersion(transaction) })
    .onConflictDoUpdate({
      target: analyses.id,
      set: { ...columns, ...incrementVersion(transaction, analyses) },
    });
  await deleteAnalysisRequest(transaction, mistakeId);
  await refreshKnowledgePoints(transaction, mistakeId);
}

const prepareLinkDelete = defineQuery((orm) =>
  orm
    .delete(mistakeKnowledgePoints)
    .where(eq(mistakeKnowledgePoints.mistakeId, sql.placeholder('mistakeId'))),
);

const prepareLinkInsert = defineQuery((orm) =>
  orm
    .insert(mistakeKnowledgePoints)
    .values(createPlaceholders(['mistakeId', 'name']))
    .onConflictDoNothing(),
);

/** Recomputes the links between a mistake and the knowledge points of its analysis. */
export async function refreshKnowledgePoints(
  transaction: Transaction,
  mistakeId: string,
): Promise<void> {
  await prepareLinkDelete(transaction).run({ mistakeId });

  const analysis = await getAnalysis(transaction, mistakeId);
  for (const name of analysis?.knowledgePoints ?? []) {
    await prepareLinkInsert(transaction).run({ mistakeId, name });
  }
}
