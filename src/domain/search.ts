import { convertFormulasToPlainText } from './formulaPlainText';
import { collapseWhitespace, normalizeSearchText } from './text';

const MAX_TITLE_LENGTH = 160;

/** Each term adds to the depth of a SQL expression, which SQLite limits. */
export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Latin, Greek and Cyrillic words. Shorter ones have too many neighbors to be corrected. */
const CORRECTABLE_WORD = /[a-z\u0370-\u052f]{4,}/g;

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

/** Returns the first line of a problem, with its formulas as plain text. */
export function extractTitle(problemText: string): string {
  const [firstLine = ''] = convertFormulasToPlainText(problemText).trim().split('\n');
  return Array.from(collapseWhitespace(firstLine)).slice(0, MAX_TITLE_LENGTH).join('');
}
