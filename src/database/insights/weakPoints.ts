import { count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { WeakPoint, WeakTag } from '../../domain/weakness';
import type { Reader } from '../database';
import { buildFilterCondition } from '../mistakes/mistakeFilter';
import { mistakeKnowledgePoints } from '../schema/analyses';
import { tags } from '../schema/labels';
import { mistakes, mistakeTags } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import { aggregateLapseCount, aggregateWeakness } from './weakness';

const totalsSelection = {
  weakness: aggregateWeakness,
  mistakeCount: count(),
  lapseCount: aggregateLapseCount,
};

const ORDERINGS = {
  weakest: [desc(aggregateWeakness), desc(count())],
  largest: [desc(count())],
} satisfies Record<string, SQL[]>;

/** SQLite reads a negative limit as no limit. */
const NO_LIMIT = -1;

type KnowledgePointRequest = { subjectId?: string; sort?: keyof typeof ORDERINGS; limit?: number };

/** Lists the knowledge points, by default weakest first. With `subjectId`, only its mistakes count. */
export async function listKnowledgePoints(
  reader: Reader,
  request: KnowledgePointRequest = {},
): Promise<WeakPoint[]> {
  return (await rankKnowledgePoints(reader, request)).points;
}

/** Like `listKnowledgePoints`, with the number of points before `limit` is applied. */
export async function rankKnowledgePoints(
  reader: Reader,
  { subjectId, sort = 'weakest', limit = NO_LIMIT }: KnowledgePointRequest,
): Promise<{ points: WeakPoint[]; totalPointCount: number }> {
  const rows = await reader.orm
    .select({
      point: { name: mistakeKnowledgePoints.name, ...totalsSelection },
      totalPointCount: sql<number>`count(*) over ()`,
    })
    .from(mistakeKnowledgePoints)
    // A deleted mistake has no schedule.
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakeKnowledgePoints.mistakeId))
    .where(isScheduleInSubject(reader, subjectId))
    .groupBy(mistakeKnowledgePoints.name)
    .orderBy(...ORDERINGS[sort], mistakeKnowledgePoints.name)
    .limit(limit);
  return { points: rows.map(({ point }) => point), totalPointCount: rows[0]?.totalPointCount ?? 0 };
}

export function isScheduleInSubject(
  { orm }: Reader,
  subjectId: string | undefined,
): SQL | undefined {
  if (subjectId === undefined) return undefined;
  const mistakeIds = orm
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(buildFilterCondition({ subjectId }));
  return inArray(reviewSchedules.mistakeId, mistakeIds);
}

/** Lists the tags that have a mistake, weakest first. */
export function listWeakTags({ orm }: Reader, limit: number): Promise<WeakTag[]> {
  // A join would count a mistake twice when sync gave it two tags with one canonical tag.
  const linkedTags = alias(tags, 'linked_tags');
  const mistakeIds = orm
    .select({ id: mistakeTags.mistakeId })
    .from(mistakeTags)
    .where(
      inArray(
        mistakeTags.tagId,
        orm
          .select({ id: linkedTags.id })
          .from(linkedTags)
          .where(eq(linkedTags.canonicalId, tags.id)),
      ),
    );

  return orm
    .select({ id: tags.id, name: tags.name, ...totalsSelection })
    .from(tags)
    .innerJoin(reviewSchedules, inArray(reviewSchedules.mistakeId, mistakeIds))
    .groupBy(tags.id)
    .orderBy(...ORDERINGS.weakest, tags.searchText)
    .limit(limit);
}
