import { convertFormulasToPlainText } from './tex/formulaPlainText';
import { collapseWhitespace, normalizeSearchText } from './text';

const MAX_TITLE_LENGTH = 160;

/** Each term adds to the depth of a SQL expression, which SQLite limits. */
export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Latin, Greek and Cyrillic words. Shorter ones have too many neighbors to be corrected. */
const CORRECTABLE_WORD = /[a-z\u0370-\u052f]{4,}/g;
const CORRECTABLE_WORD_RANGE = { minWord: 'a', maxWord: '\u0530' };

/** Kana, Han and Hangul have no usable word boundaries, so each overlapping pair counts as a word. */
const CJK_BIGRAM = /(?=([\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]{2}))/g;

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** A formula is indexed as typed and as it reads, so `\frac{1}{2}` is also found by `1/2`. */
export function buildSearchText(fields: string[]): string {
  const variants = new Set(fields.flatMap((field) => [field, convertFormulasToPlainText(field)]));
  return normalizeSearchText([...variants].join(' '));
}

export function extractCorrectableWords(searchText: string): Set<string> {
  return new Set(searchText.match(CORRECTABLE_WORD));
}

/** When a text contains a search term, each word of the term lies within a word of the text. */
export function extractIndexedWords(searchText: string): Set<string> {
  const words = extractCorrectableWords(searchText);
  for (const [, bigram = ''] of searchText.matchAll(CJK_BIGRAM)) words.add(bigram);
  return words;
}

/** Returns the inclusive range, in code point order, of the indexed words that can contain `word`. */
export function getContainingWordRange(word: string): { minWord: string; maxWord: string } {
  const isBigram = word.length === 2;
  return isBigram ? { minWord: word, maxWord: word } : CORRECTABLE_WORD_RANGE;
}

/** Returns the first line of a problem, with its formulas as plain text. */
export function extractTitle(problemText: string): string {
  const [firstLine = ''] = convertFormulasToPlainText(problemText).trim().split('\n');
  return Array.from(collapseWhitespace(firstLine)).slice(0, MAX_TITLE_LENGTH).join('');
}
