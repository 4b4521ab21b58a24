import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { UNSORTED_SUBJECT } from '../../domain/labels';
import type { MistakeFilter, MistakeSort, MistakeSummary } from '../../domain/mistake';
import type { Reader } from '../database';
import type { CountedLabel } from '../labels/labelQueries';
import { tags } from '../schema/labels';
import { images, mistakes, mistakeTags } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import { buildFilterCondition } from './mistakeFilter';
import {
  canonicalSubjects,
  isSubjectOfMistake,
  subjectSelection,
  toStoredImage,
} from './mistakeJoins';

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

const summarySelection = {
  id: mistakes.id,
  createdAt: mistakes.createdAt,
  title: mistakes.title,
  imageId: mistakes.imageId,
  imageSize: { width: images.width, height: images.height },
  subject: subjectSelection,
  firstTagName: sql<string | null>`(
    select ${tags.name} from ${mistakeTags} join ${tags} on ${tags.id} = ${mistakeTags.tagId}
    where ${mistakeTags.mistakeId} = ${mistakes.id} and not ${tags.deleted}
    order by ${tags.searchText}, ${tags.id} limit 1
  )`,
  schedule: {
    dueAt: reviewSchedules.dueAt,
    status: reviewSchedules.status,
    isMarkedMastered: reviewSchedules.isMarkedMastered,
  },
};

export async function listMistakes(
  { orm }: Reader,
  { filter, sort, after, limit = MISTAKE_PAGE_SIZE }: MistakePageRequest,
): Promise<MistakeSummary[]> {
  const ordering = ORDERINGS[sort];
  const rows = await orm
    .select(summarySelection)
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(canonicalSubjects, isSubjectOfMistake)
    .leftJoin(images, eq(images.id, mistakes.imageId))
    .where(
      and(ordering.indexCondition, after && ordering.isAfter(after), buildFilterCondition(filter)),
    )
    .orderBy(...ordering.columns)
    .limit(limit);

  return rows.map(({ imageId, imageSize, ...row }) => ({
    ...row,
    subject: row.subject ?? UNSORTED_SUBJECT,
    image: toStoredImage(imageId, imageSize),
  }));
}

export async function hasMistakes(reader: Reader, filter: MistakeFilter = {}): Promise<boolean> {
  const rows = await listMistakes(reader, { filter, sort: 'newest', limit: 1 });
  return rows.length > 0;
}

export async function countMistakes({ orm }: Reader, filter: MistakeFilter): Promise<number> {
  const [row] = await orm
    .select({ mistakeCount: count() })
    .from(mistakes)
    // SQLite omits a left join that the filter does not use.
    .leftJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .where(and(eq(mistakes.deleted, false), buildFilterCondition(filter)));
  return row?.mistakeCount ?? 0;
}

/** Returns the subjects that have a matching mistake, largest count first. */
export async function countMistakesBySubject(
  { orm }: Reader,
  filter: MistakeFilter,
): Promise<CountedLabel[]> {
  const rows = await orm
    .select({ subject: subjectSelection, mistakeCount: count() })
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(canonicalSubjects, isSubjectOfMistake)
    .where(buildFilterCondition(filter))
    .groupBy(canonicalSubjects.id)
    .orderBy(desc(count()), canonicalSubjects.searchText);
  return rows.map(({ subject, mistakeCount }) => ({
    ...(subject ?? UNSORTED_SUBJECT),
    mistakeCount,
  }));
}
