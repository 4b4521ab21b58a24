import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { UNSORTED_SUBJECT } from '../../domain/labels';
import type { Mistake } from '../../domain/mistake';
import type { Reader } from '../database';
import { isOneOf } from '../listParameters';
import { defineQuery } from '../preparedQueries';
import { scheduleSelection } from '../reviews/schedules';
import { tags } from '../schema/labels';
import { images, mistakes, mistakeTags, notes } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';
import {
  answerImages,
  canonicalSubjects,
  isSubjectOfMistake,
  subjectSelection,
  toStoredImage,
} from './mistakeJoins';

const canonicalTags = alias(tags, 'canonical_tags');

const detailSelection = {
  id: mistakes.id,
  createdAt: mistakes.createdAt,
  problemText: mistakes.problemText,
  ocrRawText: mistakes.ocrRawText,
  wrongAnswer: mistakes.wrongAnswer,
  correctAnswer: mistakes.correctAnswer,
  errorType: mistakes.errorType,
  imageMasks: mistakes.imageMasks,
  imageId: mistakes.imageId,
  imageSize: { width: images.width, height: images.height },
  answerImageId: mistakes.answerImageId,
  answerImageSize: { width: answerImages.width, height: answerImages.height },
  notes: notes.text,
  subject: subjectSelection,
  schedule: scheduleSelection,
};

const prepareDetailSelect = defineQuery((orm) =>
  orm
    .select(detailSelection)
    .from(mistakes)
    .innerJoin(reviewSchedules, eq(reviewSchedules.mistakeId, mistakes.id))
    .leftJoin(canonicalSubjects, isSubjectOfMistake)
    .leftJoin(notes, eq(notes.id, mistakes.id))
    .leftJoin(images, eq(images.id, mistakes.imageId))
    .leftJoin(answerImages, eq(answerImages.id, mistakes.answerImageId))
    .where(isOneOf(mistakes.id, sql.placeholder('ids'))),
);

const prepareTagSelect = defineQuery((orm) =>
  orm
    .selectDistinct({
      mistakeId: mistakeTags.mistakeId,
      tag: { id: canonicalTags.id, name: canonicalTags.name, color: canonicalTags.color },
    })
    .from(mistakeTags)
    .innerJoin(tags, eq(tags.id, mistakeTags.tagId))
    .innerJoin(canonicalTags, eq(canonicalTags.id, tags.canonicalId))
    .where(isOneOf(mistakeTags.mistakeId, sql.placeholder('ids')))
    .orderBy(canonicalTags.searchText),
);

/** Returns null for a deleted or unknown mistake. */
export async function getMistake(reader: Reader, id: string): Promise<Mistake | null> {
  const [mistake] = await getMistakes(reader, [id]);
  return mistake ?? null;
}

/** Returns the mistakes in the order of `ids`, without deleted or unknown ones. */
export async function getMistakes(reader: Reader, ids: string[]): Promise<Mistake[]> {
  const rows = await prepareDetailSelect(reader).all({ ids });
  const tagRows = await prepareTagSelect(reader).all({ ids });

  return rows
    .map(({ imageId, imageSize, answerImageId, answerImageSize, ...row }) => ({
      ...row,
      notes: row.notes ?? '',
      subject: row.subject ?? UNSORTED_SUBJECT,
      image: toStoredImage(imageId, imageSize),
      answerImage: toStoredImage(answerImageId, answerImageSize),
      tags: tagRows.filter(({ mistakeId }) => mistakeId === row.id).map(({ tag }) => tag),
    }))
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
