import { desc, eq } from 'drizzle-orm';

import type { WeakSummary } from '../../domain/analysis';
import type { Reader, Transaction } from '../database';
import { weakSummaries } from '../schema/analyses';
import { createVersion } from '../versions';

export async function getLatestWeakSummary({ orm }: Reader): Promise<WeakSummary | null> {
  const [summary] = await orm
    .select({
      generatedAt: weakSummaries.generatedAt,
      text: weakSummaries.text,
      topPoints: weakSummaries.topPoints,
    })
    .from(weakSummaries)
    .where(eq(weakSummaries.deleted, false))
    .orderBy(desc(weakSummaries.generatedAt), desc(weakSummaries.id))
    .limit(1);
  return summary ?? null;
}

export async function saveWeakSummary(
  transaction: Transaction,
  summary: Omit<WeakSummary, 'generatedAt'>,
): Promise<void> {
  const previous = await getLatestWeakSummary(transaction);
  await transaction.orm.insert(weakSummaries).values({
    ...summary,
    id: transaction.createId(),
    // The new summary must be the latest even when the clock is behind.
    generatedAt: Math.max(transaction.now, (previous?.generatedAt ?? 0) + 1),
    ...createVersion(transaction),
  });
}
