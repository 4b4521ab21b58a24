import { eq } from 'drizzle-orm';

import type { AnalysisStatus } from '../../domain/analysis';
import type { Database, Reader, Transaction } from '../database';
import { analysisRequests } from '../schema/analyses';

/** Returns `done` when the mistake has no pending or failed request. */
export async function getAnalysisStatus(
  { orm }: Reader,
  mistakeId: string,
): Promise<AnalysisStatus> {
  const [request] = await orm
    .select()
    .from(analysisRequests)
    .where(eq(analysisRequests.mistakeId, mistakeId));
  return request?.status ?? 'done';
}

export async function startAnalysisRequest({ orm }: Transaction, mistakeId: string): Promise<void> {
  await orm
    .insert(analysisRequests)
    .values({ mistakeId, status: 'pending' })
    .onConflictDoUpdate({ target: analysisRequests.mistakeId, set: { status: 'pending' } });
}

export async function failAnalysisRequest({ orm }: Transaction, mistakeId: string): Promise<void> {
  await orm
    .update(analysisRequests)
    .set({ status: 'failed' })
    .where(eq(analysisRequests.mistakeId, mistakeId));
}

export async function deleteAnalysisRequest(
  { orm }: Transaction,
  mistakeId: string,
): Promise<void> {
  await orm.delete(analysisRequests).where(eq(analysisRequests.mistakeId, mistakeId));
}

/** Fails the requests that a killed app left pending. Without any, the launch writes nothing. */
export async function failInterruptedAnalysisRequests(database: Database): Promise<void> {
  const isPending = eq(analysisRequests.status, 'pending');
  const requests = await database.orm.select().from(analysisRequests).where(isPending);

  for (const { mistakeId } of requests) {
    await database.runTransaction((transaction) => failAnalysisRequest(transaction, mistakeId));
  }
}
