import { and, eq, sql } from 'drizzle-orm';

import { buildSearchText, extractIndexedWords, extractTitle } from '../../domain/search';
import type { Transaction } from '../database';
import { bindList, isOneOf } from '../listParameters';
import { defineQuery } from '../preparedQueries';
import { mistakes, mistakeWords, notes, searchWords } from '../schema/mistakes';

const mistakeIdPlaceholder = sql.placeholder('mistakeId');
const wordsPlaceholder = sql.placeholder('words');

const prepareTextSelect = defineQuery((orm) =>
  orm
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
    .where(eq(mistakes.id, mistakeIdPlaceholder)),
);

const prepareTextUpdate = defineQuery((orm) =>
  orm
    .update(mistakes)
    .set({
      title: sql`${sql.placeholder('title')}`,
      searchText: sql`${sql.placeholder('searchText')}`,
    })
    .where(eq(mistakes.id, mistakeIdPlaceholder)),
);

/** Recomputes a mistake's title, search text and words. All are empty for a deleted mistake. */
export async function refreshSearchIndex(
  transaction: Transaction,
  mistakeId: string,
): Promise<void> {
  const row = await prepareTextSelect(transaction).get({ mistakeId });
  if (!row) return;

  const fields = [row.problemText, row.wrongAnswer, row.correctAnswer, row.notes ?? ''];
  const searchText = row.deleted ? '' : buildSearchText(fields);
  const title = row.deleted ? '' : extractTitle(row.problemText);
  await prepareTextUpdate(transaction).run({ mistakeId, title, searchText });

  const previousWords = extractIndexedWords(row.previousSearchText);
  const words = extractIndexedWords(searchText);
  const addedWords = [...words].filter((word) => !previousWords.has(word));
  const removedWords = [...previousWords].filter((word) => !words.has(word));
  if (addedWords.length > 0) await addWords(transaction, { mistakeId, words: addedWords });
  if (removedWords.length > 0) await removeWords(transaction, { mistakeId, words: removedWords });
}

type WordChange = { mistakeId: string; words: string[] };

const prepareLinkInsert = defineQuery((orm) =>
  orm
    .insert(mistakeWords)
    .select(sql`select value, ${mistakeIdPlaceholder} from ${bindList(wordsPlaceholder)}`),
);

const prepareCountIncrement = defineQuery((orm) =>
  orm
    .insert(searchWords)
    // Without a `where`, SQLite would parse `on conflict` as the condition of a join.
    .select(sql`select value, 1 from ${bindList(wordsPlaceholder)} where true`)
    .onConflictDoUpdate({
      target: searchWords.word,
      set: { mistakeCount: sql`${searchWords.mistakeCount} + 1` },
    }),
);

async function addWords(transaction: Transaction, change: WordChange): Promise<void> {
  await prepareLinkInsert(transaction).run(change);
  await prepareCountIncrement(transaction).run(change);
}

async function removeWords({ orm }: Transaction, { mistakeId, words }: WordChange): Promise<void> {
  await orm
    .delete(mistakeWords)
    .where(and(isOneOf(mistakeWords.word, words), eq(mistakeWords.mistakeId, mistakeId)));

  const isAffected = isOneOf(searchWords.word, words);
  await orm
    .update(searchWords)
    .set({ mistakeCount: sql`${searchWords.mistakeCount} - 1` })
    .where(isAffected);
  await orm.delete(searchWords).where(and(isAffected, eq(searchWords.mistakeCount, 0)));
}
