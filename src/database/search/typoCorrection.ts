import { and, desc, gte, lt, lte, sql } from 'drizzle-orm';
import Fuse from 'fuse.js';

import { extractCorrectableWords, splitSearchTerms } from '../../domain/search';
import type { Reader } from '../database';
import { hasMistakes } from '../mistakes/mistakeList';
import { defineQuery } from '../preparedQueries';
import { tags } from '../schema/labels';
import { searchWords } from '../schema/mistakes';

/** fuse.js takes seconds over a whole notebook, so it only ranks this many likely words. */
const MAX_CANDIDATE_COUNT = 12;
/** A word is likely when it contains many of the term's first letter pairs. */
const COMPARED_PAIR_COUNT = 10;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_ERROR_RATIO = 0.34;

/** Replaces each term that matches no mistake with the closest word. Returns null for no change. */
export async function correctSearchQuery(reader: Reader, query: string): Promise<string | null> {
  const terms = splitSearchTerms(query);
  const correctedTerms = await Promise.all(terms.map((term) => correctTerm(reader, term)));
  const correctedQuery = correctedTerms.join(' ');
  return correctedQuery === terms.join(' ') ? null : correctedQuery;
}

async function correctTerm(reader: Reader, term: string): Promise<string> {
  if (!extractCorrectableWords(term).has(term)) return term;

  const candidates = await listCandidateWords(reader, term);
  const [closest] = new Fuse(candidates, { threshold: MAX_ERROR_RATIO }).search(term);
  if (!closest || (await hasMistakes(reader, { searchQuery: term }))) return term;
  return closest.item;
}

const prepareTagSelect = defineQuery((orm) =>
  orm.select({ text: sql<string | null>`group_concat(${tags.searchText}, ' ')` }).from(tags),
);

const prepareWordSelect = defineQuery((orm) => {
  const term = sql.placeholder('term');
  const pairMatches = Array.from(
    { length: COMPARED_PAIR_COUNT },
    (_, index) => sql`(instr(${searchWords.word}, substr(${term}, ${index + 1}, 2)) > 0)`,
  );
  return orm
    .select()
    .from(searchWords)
    .where(
      and(
        gte(searchWords.word, sql`substr(${term}, 1, 1)`),
        lt(searchWords.word, sql`char(unicode(${term}) + 1)`),
        lte(sql`abs(length(${searchWords.word}) - length(${term}))`, MAX_LENGTH_DIFFERENCE),
      ),
    )
    .orderBy(desc(sql.join(pairMatches, sql` + `)), desc(searchWords.mistakeCount))
    .limit(MAX_CANDIDATE_COUNT);
});

/** Lists words with the initial and about the length of `term`: those of tags, then likely ones. */
async function listCandidateWords(reader: Reader, term: string): Promise<string[]> {
  const tagRow = await prepareTagSelect(reader).get();
  const tagWords = [...extractCorrectableWords(tagRow?.text ?? '')].filter(
    (word) => word[0] === term[0] && Math.abs(word.length - term.length) <= MAX_LENGTH_DIFFERENCE,
  );
  const wordRows = await prepareWordSelect(reader).all({ term });
  // Of two equally close words, fuse.js returns the earlier one.
  wordRows.sort((first, second) => second.mistakeCount - first.mistakeCount);
  return [...tagWords, ...wordRows.map(({ word }) => word)];
}
