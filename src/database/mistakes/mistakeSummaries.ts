import { eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { UNSORTED_SUBJECT } from '../../domain/labels';
import type { MistakeSummary } from '../../domain/mistake';
import type { MistakeStatus } from '../../domain/reviewEvents';
import { tags } from '../schema/labels';
import { images, mistakes, mistakeTags } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import {
  canonicalSubjects,
  isSubjectOfMistake,
  subjectSelection,
  toStoredImage,
} from './mistakeJoins';

/** The columns of `summarySelection`, in order. A missing subject or image has only nulls. */
export type SummaryRow = [
  id: string,
  createdAt: number,
  title: string,
  firstTagName: string | null,
  subjectId: string | null,
  subjectName: string,
  subjectColor: string,
  imageId: string | null,
  imageWidth: number | null,
  imageHeight: number,
  dueAt: string,
  status: MistakeStatus,
  isMarkedMastered: number,
];

const summarySelection = {
  id: mistakes.id,
  createdAt: mistakes.createdAt,
  title: mistakes.title,
  firstTagName: sql`(
    select ${tags.name} from ${mistakeTags} join ${tags} on ${tags.id} = ${mistakeTags.tagId}
    where ${mistakeTags.mistakeId} = ${mistakes.id} and not ${tags.deleted}
    order by ${tags.searchText}, ${tags.id} limit 1
  )`,
  subject: subjectSelection,
  imageId: mistakes.imageId,
  imageWidth: images.width,
  imageHeight: images.height,
  dueAt: reviewSchedules.dueAt,
  status: reviewSchedules.status,
  isMarkedMastered: reviewSchedules.isMarkedMastered,
};

/** The list's statement up to its `where`, which is the same for every filter. */
export const summarySelect = sql.raw(
  new QueryBuilder()
    .select(summarySelection)
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(canonicalSubjects, isSubjectOfMistake)
    .leftJoin(images, eq(images.id, mistakes.imageId))
    .toSQL().sql,
);

/** Replaces Drizzle's row mapping, which takes longer for one page than the query does. */
export function toMistakeSummary(row: SummaryRow): MistakeSummary {
  // prettier-ignore
  const [
    id, createdAt, title, firstTagName,
    subjectId, name, color,
    imageId, width, height,
    dueAt, status, isMarkedMastered,
  ] = row;
  return {
    id,
    createdAt,
    title,
    firstTagName,
    subject: subjectId === null ? UNSORTED_SUBJECT : { id: subjectId, name, color },
    image: toStoredImage(imageId, width === null ? null : { width, height }),
    schedule: { dueAt, status, isMarkedMastered: isMarkedMastered === 1 },
  };
}
