import { and, between, desc, gte, lt, sql } from 'drizzle-orm';
import Fuse from 'fuse.js';

import { extractCorrectableWords, splitSearchTerms } from '../../domain/search';
import type { Reader } from '../database';
import { hasMistakes } from '../mistakes/mistakeList';
import { tags } from '../schema/labels';
import { searchWords } from '../schema/mistakes';

/** fuse.js takes seconds over a whole notebook, so it only ranks this many likely words. */
const MAX_CANDIDATE_COUNT = 200;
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

/** Lists words with the initial and about the length of `term`: those of tags, then frequent ones. */
async function listCandidateWords({ orm }: Reader, term: string): Promise<string[]> {
  const initial = term.charAt(0);
  const tagRows = await orm.select({ text: tags.searchText }).from(tags);
  const tagWords = [...extractCorrectableWords(tagRows.map(({ text }) => text).join(' '))].filter(
    (word) =>
      word.startsWith(initial) && Math.abs(word.length - term.length) <= MAX_LENGTH_DIFFERENCE,
  );

  const wordRows = await orm
    .select({ word: searchWords.word })
    .from(searchWords)
    .where(
      and(
        gte(searchWords.word, initial),
        lt(searchWords.word, String.fromCharCode(term.charCodeAt(0) + 1)),
        between(
          sql`length(${searchWords.word})`,
          term.length - MAX_LENGTH_DIFFERENCE,
          term.length + MAX_LENGTH_DIFFERENCE,
        ),
      ),
    )
    .orderBy(desc(searchWords.mistakeCount))
    .limit(MAX_CANDIDATE_COUNT);
  return [...tagWords, ...wordRows.map(({ word }) => word)].slice(0, MAX_CANDIDATE_COUNT);
}
