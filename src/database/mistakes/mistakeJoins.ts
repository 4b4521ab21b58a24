import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Size } from '../../domain/geometry';
import type { StoredImage } from '../../domain/images';
import { subjects } from '../schema/labels';
import { images, mistakes } from '../schema/mistakes';

/** The subject that the user sees for a mistake: `leftJoin(canonicalSubjects, isSubjectOfMistake)`. */
export const canonicalSubjects = alias(subjects, 'canonical_subjects');

export const isSubjectOfMistake = eq(
  canonicalSubjects.id,
  sql`(select ${subjects.canonicalId} from ${subjects} where ${subjects.id} = ${mistakes.subjectId})`,
);

export const subjectSelection = {
  id: canonicalSubjects.id,
  name: canonicalSubjects.name,
  color: canonicalSubjects.color,
};

export const answerImages = alias(images, 'answer_images');

export function toStoredImage(id: string | null, size: Size | null): StoredImage | null {
  return id === null ? null : { id, size };
}
