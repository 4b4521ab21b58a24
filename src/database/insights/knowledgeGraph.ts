import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { KnowledgeEdge, KnowledgeGraph } from '../../domain/weakness';
import type { Reader } from '../database';
import { mistakeKnowledgePoints } from '../schema/analyses';
import { reviewSchedules } from '../schema/reviews';
import { isScheduleInSubject, rankKnowledgePoints } from './weakPoints';

/** One tick of the force layout takes about half a frame at this size. */
const MAX_GRAPH_POINT_COUNT = 150;

const sources = alias(mistakeKnowledgePoints, 'sources');
const targets = alias(mistakeKnowledgePoints, 'targets');

/** Returns the largest knowledge points and their edges. With `subjectId`, only its mistakes count. */
export async function getKnowledgeGraph(
  reader: Reader,
  subjectId?: string,
): Promise<KnowledgeGraph> {
  const { points, totalPointCount } = await rankKnowledgePoints(reader, {
    subjectId,
    sort: 'largest',
    limit: MAX_GRAPH_POINT_COUNT,
  });
  const names = points.map(({ name }) => name);
  return { points, totalPointCount, edges: await listEdges(reader, names, subjectId) };
}

function listEdges(reader: Reader, names: string[], subjectId?: string): Promise<KnowledgeEdge[]> {
  return reader.orm
    .selectDistinct({ source: sources.name, target: targets.name })
    .from(sources)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, sources.mistakeId))
    .innerJoin(
      targets,
      and(eq(targets.mistakeId, sources.mistakeId), lt(sources.name, targets.name)),
    )
    .where(
      and(
        isScheduleInSubject(reader, subjectId),
        // The unary plus stops SQLite from searching the index once per name for every mistake.
        inArray(sql`+${sources.name}`, names),
        inArray(sql`+${targets.name}`, names),
      ),
    );
}
