import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { UNSORTED_SUBJECT } from '../../domain/labels';
import type { MistakeFilter, MistakeSort, MistakeSummary } from '../../domain/mistake';
import type { Reader } from '../database';
import type { CountedLabel } from '../labels/labelQueries';
import { subjects } from '../schema/labels';
import { mistakes } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import { addSearchCandidates } from '../search/searchCandidates';
import { buildFilterCondition, isLookupFilter, isScheduleFilter } from './mistakeFilter';
import { canonicalSubjects, subjectSelection } from './mistakeJoins';
import { type SummaryRow, summarySelect, toMistakeSummary } from './mistakeSummaries';

export const MISTAKE_PAGE_SIZE = 50;

export type MistakePageRequest = {
  filter: MistakeFilter;
  sort: MistakeSort;
  /** The last row of the previous page. */
  after?: MistakeSummary;
  limit?: number;
};

type Ordering = {
  /** Lets SQLite read the rows in this order from an index. */
  indexCondition?: SQL;
  columns: (SQL | SQLiteColumn)[];
  isAfter(row: MistakeSummary): SQL;
};

const ORDERINGS: Record<MistakeSort, Ordering> = {
  newest: {
    indexCondition: eq(mistakes.deleted, false),
    columns: [desc(mistakes.createdAt), desc(mistakes.id)],
    isAfter: ({ createdAt, id }) =>
      sql`(${mistakes.createdAt}, ${mistakes.id}) < (${createdAt}, ${id})`,
  },
  nextReview: {
    columns: [reviewSchedules.isMarkedMastered, reviewSchedules.dueAt, reviewSchedules.mistakeId],
    isAfter: ({ schedule, id }) =>
      sql`(${reviewSchedules.isMarkedMastered}, ${reviewSchedules.dueAt}, ${reviewSchedules.mistakeId})
        > (${Number(schedule.isMarkedMastered)}, ${schedule.dueAt}, ${id})`,
  },
};

export async function listMistakes(
  reader: Reader,
  { sort, after, limit = MISTAKE_PAGE_SIZE, ...request }: MistakePageRequest,
): Promise<MistakeSummary[]> {
  const filter = await addSearchCandidates(reader, request.filter);
  if (filter.ids?.length === 0) return [];

  const ordering = ORDERINGS[sort];
  const condition = and(
    isLookupFilter(filter) ? undefined : ordering.indexCondition,
    after && ordering.isAfter(after),
    buildFilterCondition(filter),
  );
  const rows = await reader.orm.values<SummaryRow>(sql`
    ${summarySelect} where ${condition ?? sql`true`}
    order by ${sql.join(ordering.columns, sql`, `)} limit ${limit}
  `);
  return rows.map(toMistakeSummary);
}

export async function hasMistakes(reader: Reader, filter: MistakeFilter = {}): Promise<boolean> {
  const rows = await listMistakes(reader, { filter, sort: 'newest', limit: 1 });
  return rows.length > 0;
}

export async function countMistakes(reader: Reader, filter: MistakeFilter): Promise<number> {
  return reader.orm.$count(buildCountSource(await addSearchCandidates(reader, filter)));
}

/** Returns the subjects that have a matching mistake, largest count first. */
export async function countMistakesBySubject(
  { orm }: Reader,
  filter: MistakeFilter,
): Promise<CountedLabel[]> {
  // Counting first resolves each subject once instead of once per mistake.
  const counts = sql`(
    select ${mistakes.subjectId}, count(*) as mistakeCount
    from ${buildCountSource(filter)} group by ${mistakes.subjectId}
  ) as counts`;
  const totalCount = sql<number>`sum(counts.mistakeCount)`;
  const rows = await orm
    .select({ subject: subjectSelection, mistakeCount: totalCount })
    .from(counts)
    .leftJoin(subjects, eq(subjects.id, sql`counts.subjectId`))
    .leftJoin(canonicalSubjects, eq(canonicalSubjects.id, subjects.canonicalId))
    .groupBy(canonicalSubjects.id)
    .orderBy(desc(totalCount), canonicalSubjects.searchText);
  return rows.map(({ subject, mistakeCount }) => ({
    ...(subject ?? UNSORTED_SUBJECT),
    mistakeCount,
  }));
}

/** Returns the tables and the `where` clause of a count. Without a join, one index covers it. */
function buildCountSource(filter: MistakeFilter): SQL {
  const condition = buildFilterCondition(filter);
  if (!isScheduleFilter(filter) && !isLookupFilter(filter)) {
    return sql`${mistakes} where ${and(eq(mistakes.deleted, false), condition)}`;
  }
  // A deleted mistake has no schedule.
  return sql`
    ${mistakes} join ${reviewSchedules} on ${reviewSchedules.mistakeId} = ${mistakes.id}
    where ${condition}
  `;
}
