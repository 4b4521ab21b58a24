const INVISIBLE_CHARACTERS = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const SUPERSCRIPT_RUN = /[⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿⁱˣʸ]+/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const NON_ASCII = /[^\0-\x7f]/g;
// Excludes U+0338, the stroke that distinguishes ≠ from =.
const COMBINING_ACCENTS = /[\u0300-\u0337\u0339-\u036f]/g;

/** What a keyboard types for characters that Unicode normalization leaves unchanged. */
// prettier-ignore
const KEYBOARD_EQUIVALENTS: Record<string, string> = {
  '‘': "'", '’': "'", '′': "'", '“': '"', '”': '"', '„': '"',
  '‐': '-', '–': '-', '—': '-', '−': '-',
  '×': '*', '·': '*', '⋅': '*', '÷': '/', '⁄': '/',
  '≤': '<=', '≥': '>=', '≠': '!=', '→': '->',
  'ß': 'ss', 'æ': 'ae', 'œ': 'oe', 'ø': 'o', 'ł': 'l', 'đ': 'd', 'ı': 'i', 'ς': 'σ',
};

/** Removes invisible characters, trims, and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Folds case, accents and typography. Applied to stored text and to queries alike. */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    // NFKD alone would turn x² into x2.
    .replace(SUPERSCRIPT_RUN, '^$&')
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    // Recomposes Hangul syllables and voiced kana.
    .normalize('NFC')
    .toLowerCase()
    .replace(NON_ASCII, (character) => KEYBOARD_EQUIVALENTS[character] ?? character);
  return collapseWhitespace(foldedText);
}

/** Returns the uniqueness key of a subject, tag or knowledge point. Accents stay significant. */
export function normalizeName(name: string): string {
  return collapseWhitespace(name)
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .normalize('NFC');
}

/** Counts code points, so that a character outside the BMP counts once toward a length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
