import { and, between, eq, sql } from 'drizzle-orm';

import type { MistakeFilter } from '../../domain/mistake';
import { extractIndexedWords, getContainingWordRange } from '../../domain/search';
import { normalizeSearchText } from '../../domain/text';
import type { Reader } from '../database';
import { defineQuery } from '../preparedQueries';
import { tags } from '../schema/labels';
import { mistakeTags, mistakeWords, searchWords } from '../schema/mistakes';

/** With this many matches or more, a scan in display order fills a page sooner than sorting them. */
const CANDIDATE_LIMIT = 250;

/** Selects the mistakes that have `word` within a word of their text, or within a tag. */
const prepareCandidateSelect = defineQuery((orm) => {
  const word = sql.placeholder('word');
  // A cross join fixes the join order, so that SQLite tests each distinct word or tag once.
  const textMatches = orm
    .select({ id: mistakeWords.mistakeId })
    .from(searchWords)
    .crossJoin(mistakeWords)
    .where(
      and(
        between(searchWords.word, sql.placeholder('minWord'), sql.placeholder('maxWord')),
        sql`instr(${searchWords.word}, ${word})`,
        eq(mistakeWords.word, searchWords.word),
      ),
    );
  const tagMatches = orm
    .select({ id: mistakeTags.mistakeId })
    .from(tags)
    .crossJoin(mistakeTags)
    .where(and(sql`instr(${tags.searchText}, ${word})`, eq(mistakeTags.tagId, tags.id)));

  const matches = textMatches.unionAll(tagMatches).limit(CANDIDATE_LIMIT).as('matches');
  return orm.select({ idsJson: sql<string>`json_group_array(${matches.id})` }).from(matches);
});

/**
 * Returns a filter with the same matches. If the search query has a rare word, `ids` lists the few
 * mistakes that contain it, so that SQLite does not scan the text of the others.
 */
export async function addSearchCandidates(
  reader: Reader,
  filter: MistakeFilter,
): Promise<MistakeFilter> {
  if (!filter.searchQuery || filter.ids) return filter;

  for (const word of extractIndexedWords(normalizeSearchText(filter.searchQuery))) {
    const row = await prepareCandidateSelect(reader).get({ word, ...getContainingWordRange(word) });
    const ids = JSON.parse(row?.idsJson ?? '[]') as string[];
    if (ids.length < CANDIDATE_LIMIT) return { ...filter, ids };
  }
  return filter;
}
