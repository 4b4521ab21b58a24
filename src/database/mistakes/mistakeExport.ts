import { count, eq, sql } from 'drizzle-orm';

import type { MistakeFilter } from '../../domain/mistake';
import type { Reader } from '../database';
import { images, mistakes } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import { buildFilterCondition } from './mistakeFilter';
import { answerImages, canonicalSubjects, isSubjectOfMistake } from './mistakeJoins';

export type ExportCounts = {
  mistakeCount: number;
  /** Photos of problems and of answers whose files are on this device. */
  photoCount: number;
  unsyncedPhotoCount: number;
};

export async function getExportCounts(
  { orm }: Reader,
  filter: MistakeFilter,
): Promise<ExportCounts> {
  const photoCount = sql<number>`(${count(images.id)} + ${count(answerImages.id)})`;
  const [counts] = await orm
    .select({
      mistakeCount: count(),
      photoCount,
      unsyncedPhotoCount: sql<number>`${count(mistakes.imageId)} + ${count(mistakes.answerImageId)} - ${photoCount}`,
    })
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(images, eq(images.id, mistakes.imageId))
    .leftJoin(answerImages, eq(answerImages.id, mistakes.answerImageId))
    .where(buildFilterCondition(filter));
  return counts ?? { mistakeCount: 0, photoCount: 0, unsyncedPhotoCount: 0 };
}

/** Lists the ids of the matching mistakes by subject name, then oldest first. */
export async function listExportIds({ orm }: Reader, filter: MistakeFilter): Promise<string[]> {
  const rows = await orm
    .select({ id: mistakes.id })
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(canonicalSubjects, isSubjectOfMistake)
    .where(buildFilterCondition(filter))
    .orderBy(canonicalSubjects.searchText, mistakes.createdAt, mistakes.id);
  return rows.map(({ id }) => id);
}
