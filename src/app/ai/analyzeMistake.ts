import type { AxiosInstance } from 'axios';

import { createAnalysis } from '../../api/ai';
import { hasStatus } from '../../api/ApiError';
import { saveAnalysis } from '../../database/analyses/analyses';
import {
  deleteAnalysisRequest,
  failAnalysisRequest,
  getAnalysisStatus,
  startAnalysisRequest,
} from '../../database/analyses/analysisRequests';
import type { Database } from '../../database/database';
import type { Mistake } from '../../domain/mistake';

/** The server refuses with these statuses before it starts an analysis, so none has failed. */
const REFUSAL_STATUSES = [401, 402, 429];

/** Requests an analysis and records its outcome. On failure the previous analysis stays. */
export async function analyzeMistake(
  apiClient: AxiosInstance,
  database: Database,
  mistake: Mistake,
): Promise<void> {
  await database.runTransaction((transaction) => startAnalysisRequest(transaction, mistake.id));
  try {
    const analysis = await createAnalysis(apiClient, {
      problemText: mistake.problemText,
      wrongAnswer: mistake.wrongAnswer || null,
      correctAnswer: mistake.correctAnswer || null,
      subject: mistake.subject.name,
      errorType: mistake.errorType,
    });
    await database.runTransaction(async (transaction) => {
      // Deleting all data removes the request, and its response must not be stored afterward.
      if ((await getAnalysisStatus(transaction, mistake.id)) === 'done') return;
      await saveAnalysis(transaction, mistake.id, analysis);
    });
  } catch (error) {
    const isRefused = REFUSAL_STATUSES.some((status) => hasStatus(error, status));
    const endRequest = isRefused ? deleteAnalysisRequest : failAnalysisRequest;
    await database.runTransaction((transaction) => endRequest(transaction, mistake.id));
    throw error;
  }
}
