import { and, eq, inArray, sql } from 'drizzle-orm';

import { buildSearchText, extractCorrectableWords, extractTitle } from '../../domain/search';
import type { Transaction } from '../database';
import { mistakes, notes, searchWords } from '../schema/mistakes';

/** Recomputes a mistake's title and search text. Both are empty for a deleted mistake. */
export async function refreshSearchIndex(
  transaction: Transaction,
  mistakeId: string,
): Promise<void> {
  const [row] = await transaction.orm
    .select({
      deleted: mistakes.deleted,
      previousSearchText: mistakes.searchText,
      problemText: mistakes.problemText,
      wrongAnswer: mistakes.wrongAnswer,
      correctAnswer: mistakes.correctAnswer,
      notes: notes.text,
    })
    .from(mistakes)
    .leftJoin(notes, eq(notes.id, mistakes.id))
    .where(eq(mistakes.id, mistakeId));
  if (!row) return;

  const fields = [row.problemText, row.wrongAnswer, row.correctAnswer, row.notes ?? ''];
  const searchText = row.deleted ? '' : buildSearchText(fields);
  const title = row.deleted ? '' : extractTitle(row.problemText);
  await transaction.orm
    .update(mistakes)
    .set({ title, searchText })
    .where(eq(mistakes.id, mistakeId));

  const previousWords = extractCorrectableWords(row.previousSearchText);
  const words = extractCorrectableWords(searchText);
  await incrementWordCounts(
    transaction,
    [...words].filter((word) => !previousWords.has(word)),
  );
  await decrementWordCounts(
    transaction,
    [...previousWords].filter((word) => !words.has(word)),
  );
}

async function incrementWordCounts({ orm }: Transaction, words: string[]): Promise<void> {
  if (words.length === 0) return;
  await orm
    .insert(searchWords)
    .values(words.map((word) => ({ word, mistakeCount: 1 })))
    .onConflictDoUpdate({
      target: searchWords.word,
      set: { mistakeCount: sql`${searchWords.mistakeCount} + 1` },
    });
}

async function decrementWordCounts({ orm }: Transaction, words: string[]): Promise<void> {
  if (words.length === 0) return;
  const isAffected = inArray(searchWords.word, words);
  await orm
    .update(searchWords)
    .set({ mistakeCount: sql`${searchWords.mistakeCount} - 1` })
    .where(isAffected);
  await orm.delete(searchWords).where(and(isAffected, eq(searchWords.mistakeCount, 0)));
}
