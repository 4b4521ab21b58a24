import { count, desc, eq } from 'drizzle-orm';

import type { WeakSummary } from '../../domain/analysis';
import type { ErrorType } from '../../domain/mistake';
import type { WeakPoint, WeakTag } from '../../domain/weakness';
import { getLatestWeakSummary } from '../analyses/weakSummaries';
import type { Reader } from '../database';
import type { CountedLabel } from '../labels/labelQueries';
import { countMistakesBySubject } from '../mistakes/mistakeList';
import { mistakes } from '../schema/mistakes';
import { listWeakTags, rankKnowledgePoints } from './weakPoints';

const TOP_POINT_COUNT = 5;

export type ErrorTypeCount = { errorType: ErrorType; mistakeCount: number };

export type Insights = {
  weakestPoints: WeakPoint[];
  weakestTags: WeakTag[];
  knowledgePointCount: number;
  subjectCounts: CountedLabel[];
  errorTypeCounts: ErrorTypeCount[];
  summary: WeakSummary | null;
};

export async function getInsights(reader: Reader): Promise<Insights> {
  const { points, totalPointCount } = await rankKnowledgePoints(reader, { limit: TOP_POINT_COUNT });
  return {
    weakestPoints: points,
    weakestTags: await listWeakTags(reader, TOP_POINT_COUNT),
    knowledgePointCount: totalPointCount,
    subjectCounts: await countMistakesBySubject(reader, {}),
    errorTypeCounts: await countMistakesByErrorType(reader),
    summary: await getLatestWeakSummary(reader),
  };
}

function countMistakesByErrorType({ orm }: Reader): Promise<ErrorTypeCount[]> {
  return orm
    .select({ errorType: mistakes.errorType, mistakeCount: count() })
    .from(mistakes)
    .where(eq(mistakes.deleted, false))
    .groupBy(mistakes.errorType)
    .orderBy(desc(count()), mistakes.errorType);
}
