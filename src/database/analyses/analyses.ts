import { and, eq, inArray } from 'drizzle-orm';

import type { Analysis } from '../../domain/analysis';
import { normalizeName } from '../../domain/text';
import type { Reader, Transaction } from '../database';
import { analyses, mistakeKnowledgePoints } from '../schema/analyses';
import { createVersion, incrementVersion } from '../versions';
import { deleteAnalysisRequest } from './analysisRequests';

export async function getAnalysis(reader: Reader, mistakeId: string): Promise<Analysis | null> {
  const analysesByMistakeId = await getAnalyses(reader, [mistakeId]);
  return analysesByMistakeId.get(mistakeId) ?? null;
}

/** Returns the analyses that exist, keyed by mistake id. */
export async function getAnalyses(
  { orm }: Reader,
  mistakeIds: string[],
): Promise<Map<string, Analysis>> {
  const rows = await orm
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
    .where(and(inArray(analyses.id, mistakeIds), eq(analyses.deleted, false)));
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

/** Recomputes the links between a mistake and the knowledge points of its analysis. */
export async function refreshKnowledgePoints(
  transaction: Transaction,
  mistakeId: string,
): Promise<void> {
  const { orm } = transaction;
  await orm.delete(mistakeKnowledgePoints).where(eq(mistakeKnowledgePoints.mistakeId, mistakeId));

  const analysis = await getAnalysis(transaction, mistakeId);
  if (!analysis?.knowledgePoints.length) return;
  await orm
    .insert(mistakeKnowledgePoints)
    .values(analysis.knowledgePoints.map((name) => ({ mistakeId, name })))
    .onConflictDoNothing();
}
