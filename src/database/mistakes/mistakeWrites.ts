import { and, eq, sql } from 'drizzle-orm';

import type { StoredImage } from '../../domain/images';
import type { MistakeInput } from '../../domain/mistake';
import type { Transaction } from '../database';
import { findOrCreateLabel } from '../labels/labelWrites';
import { bindList } from '../listParameters';
import { defineQuery } from '../preparedQueries';
import { refreshSchedule } from '../reviews/schedules';
import { images, mistakes, mistakeTags, notes } from '../schema/mistakes';
import { refreshSearchIndex } from '../search/searchIndex';
import { createVersion, incrementVersion } from '../versions';

/** Saves a mistake, schedules its first review and returns its id. */
export async function createMistake(
  transaction: Transaction,
  input: MistakeInput,
): Promise<string> {
  const { subjectName, tagNames, notes: noteText, image, answerImage, ...columns } = input;
  const id = transaction.createId();

  await transaction.orm.insert(mistakes).values({
    ...columns,
    id,
    createdAt: transaction.now,
    createdOn: transaction.today,
    subjectId: await findOrCreateLabel(transaction, 'subject', subjectName),
    imageId: image && (await insertImage(transaction, id, image)),
    answerImageId: answerImage && (await insertImage(transaction, id, answerImage)),
    ...createVersion(transaction),
  });
  await assignTagsByName(transaction, id, tagNames);
  if (noteText !== '') await saveNote(transaction, id, noteText);
  await refreshMistake(transaction, id);
  return id;
}

/** Writes only the fields in `changes`, so that edits synced in the meantime survive. */
export async function updateMistake(
  transaction: Transaction,
  id: string,
  changes: Partial<MistakeInput>,
): Promise<void> {
  const { notes: noteText, ...recordChanges } = changes;

  if (noteText !== undefined) await saveNote(transaction, id, noteText);
  if (Object.keys(recordChanges).length > 0) await updateRecord(transaction, id, recordChanges);
  // Sync may have deleted the mistake while it was being edited; the edit is the newer write.
  await setMistakeDeleted(transaction, { id, deleted: false });
}

/** A deleted mistake keeps its content and its history, so restoring it loses nothing. */
export async function setMistakeDeleted(
  transaction: Transaction,
  { id, deleted }: { id: string; deleted: boolean },
): Promise<void> {
  await transaction.orm
    .update(mistakes)
    .set({
      deleted,
      locallyDeletedAt: deleted ? transaction.now : null,
      ...incrementVersion(transaction, mistakes),
    })
    .where(and(eq(mistakes.id, id), eq(mistakes.deleted, !deleted)));
  await refreshMistake(transaction, id);
}

/** Recomputes what is derived from a mistake's records: its search index and its schedule. */
export async function refreshMistake(transaction: Transaction, id: string): Promise<void> {
  await refreshSearchIndex(transaction, id);
  await refreshSchedule(transaction, id);
}

const prepareTagDelete = defineQuery((orm) =>
  orm.delete(mistakeTags).where(eq(mistakeTags.mistakeId, sql.placeholder('mistakeId'))),
);

const prepareTagInsert = defineQuery((orm) => {
  const tagIds = bindList(sql.placeholder('tagIds'));
  return orm
    .insert(mistakeTags)
    .select(sql`select distinct ${sql.placeholder('mistakeId')}, value from ${tagIds}`);
});

export async function replaceMistakeTags(
  transaction: Transaction,
  mistakeId: string,
  tagIds: string[],
): Promise<void> {
  await prepareTagDelete(transaction).run({ mistakeId });
  if (tagIds.length > 0) await prepareTagInsert(transaction).run({ mistakeId, tagIds });
}

async function updateRecord(
  transaction: Transaction,
  id: string,
  { subjectName, tagNames, image, answerImage, ...columns }: Partial<Omit<MistakeInput, 'notes'>>,
): Promise<void> {
  // Drizzle leaves a column unchanged when its value is undefined.
  await transaction.orm
    .update(mistakes)
    .set({
      ...columns,
      subjectId: subjectName && (await findOrCreateLabel(transaction, 'subject', subjectName)),
      imageId: image && (await insertImage(transaction, id, image)),
      answerImageId: answerImage && (await insertImage(transaction, id, answerImage)),
      ...incrementVersion(transaction, mistakes),
    })
    .where(eq(mistakes.id, id));
  if (tagNames) await assignTagsByName(transaction, id, tagNames);
}

async function assignTagsByName(
  transaction: Transaction,
  mistakeId: string,
  tagNames: string[],
): Promise<void> {
  const tagIds: string[] = [];
  for (const name of tagNames) tagIds.push(await findOrCreateLabel(transaction, 'tag', name));
  await replaceMistakeTags(transaction, mistakeId, tagIds);
}

async function saveNote(transaction: Transaction, id: string, text: string): Promise<void> {
  await transaction.orm
    .insert(notes)
    .values({ id, text, ...createVersion(transaction) })
    .onConflictDoUpdate({
      target: notes.id,
      set: { text, deleted: false, ...incrementVersion(transaction, notes) },
    });
}

/** Returns the image's id. Images are immutable, so a known one is left as it is. */
async function insertImage(
  transaction: Transaction,
  mistakeId: string,
  { id, size }: StoredImage,
): Promise<string> {
  if (size) {
    await transaction.orm
      .insert(images)
      .values({ id, mistakeId, ...size, ...createVersion(transaction) })
      .onConflictDoNothing();
  }
  return id;
}
