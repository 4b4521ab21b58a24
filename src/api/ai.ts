import type { AxiosInstance } from 'axios';

import type { Schemas } from './schemas';

export async function createAnalysis(
  client: AxiosInstance,
  body: Schemas['AnalysisRequest'],
): Promise<Schemas['Analysis']> {
  return (await client.post('/analysis', body)).data;
}

export async function createSummary(
  client: AxiosInstance,
  body: Schemas['SummaryRequest'],
): Promise<Schemas['Summary']> {
  return (await client.post('/summary', body)).data;
}
