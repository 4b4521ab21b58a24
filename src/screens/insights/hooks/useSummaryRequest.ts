import { createSummary } from '../../../api/ai';
import type { Schemas } from '../../../api/schemas';
import { type AiRequest, useAiRequest } from '../../../app/ai/useAiRequest';
import { useDatabase } from '../../../app/data/databaseContext';
import { saveWeakSummary } from '../../../database/analyses/weakSummaries';
import type { Insights } from '../../../database/insights/insights';
import { hasMistakes } from '../../../database/mistakes/mistakeList';
import type { WeakPoint } from '../../../domain/weakness';

type RequestPoint = Schemas['WeakPoint'];

/** Requests a summary of the weakest knowledge points and tags, and saves it. */
export function useSummaryRequest({ weakestPoints, weakestTags }: Insights): AiRequest {
  const database = useDatabase();

  return useAiRequest(async (apiClient) => {
    const weakPoints = [
      ...weakestPoints.map((point) => toRequestPoint(point, 'knowledgePoint')),
      ...weakestTags.map((tag) => toRequestPoint(tag, 'tag')),
    ];
    const { text } = await createSummary(apiClient, { weakPoints });
    const topPoints = weakPoints.map(({ name }) => name);
    await database.runTransaction(async (transaction) => {
      // A response that arrives after "Delete all data" must not be stored.
      if (await hasMistakes(transaction)) await saveWeakSummary(transaction, { text, topPoints });
    });
  });
}

function toRequestPoint(
  { name, weakness, mistakeCount }: WeakPoint,
  kind: RequestPoint['kind'],
): RequestPoint {
  return { name, kind, weakness, mistakeCount };
}
