import { and, eq } from 'drizzle-orm';

import type { Analysis } from '../../domain/analysis';
import { normalizeName } from '../../domain/text';
import type { Reader, Transaction } from '../database';
import { analyses, analysisRequests, mistakeKnowledgePoints } from '../schema/analyses';
import { createVersion, incrementVersion } from '../versions';

export async function getAnalysis({ orm }: Reader, mistakeId: string): Promise<Analysis | null> {
  const [analysis] = await orm
    .select({
      cause: analyses.cause,
      solutionSteps: analyses.solutionSteps,
      knowledgePoints: analyses.knowledgePoints,
      suggestion: analyses.suggestion,
      model: analyses.model,
      createdAt: analyses.createdAt,
    })
    .from(analyses)
    .where(and(eq(analyses.id, mistakeId), eq(analyses.deleted, false)));
  return analysis ?? null;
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
  await transaction.orm.delete(analysisRequests).where(eq(analysisRequests.mistakeId, mistakeId));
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
