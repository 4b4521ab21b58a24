import { getAnalysis } from '../../database/analyses/analyses';
import { getAnalysisStatus } from '../../database/analyses/analysisRequests';
import type { Analysis } from '../../domain/analysis';
import type { Mistake } from '../../domain/mistake';
import { useDatabase } from '../data/databaseContext';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { analyzeMistake } from './analyzeMistake';
import { type AiRequest, useAiRequest } from './useAiRequest';

/** `analysis` is undefined until it has been read, and null when the mistake has none. */
export function useAnalysis(
  mistake: Mistake,
): AiRequest & { analysis: Analysis | null | undefined } {
  const database = useDatabase();
  const request = useAiRequest((apiClient) => analyzeMistake(apiClient, database, mistake));
  // The stored status covers a request that began on another screen or before this launch.
  const { data } = useDatabaseQuery(['analysisState', mistake.id], async (reader) => ({
    analysis: await getAnalysis(reader, mistake.id),
    status: await getAnalysisStatus(reader, mistake.id),
  }));

  return {
    analysis: data?.analysis,
    start: request.start,
    // On a full disk, a request can fail and still be stored as pending.
    isPending: request.isPending || (data?.status === 'pending' && request.failure === null),
    failure: request.failure ?? (data?.status === 'failed' ? 'failed' : null),
  };
}
