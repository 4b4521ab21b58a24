/**
 * How much support a number needs from the sequence: none when `certain`, one consecutive
 * neighbor when `likely`, a clearer neighbor or two others when `ambiguous`, and a neighbor on
 * each side when `unlikely`.
 */
export type Certainty = 'certain' | 'likely' | 'ambiguous' | 'unlikely';

export type NumberingStyle = {
  /** What the style numbers on a page that has several styles. */
  level: 'section' | 'problem' | 'subpart';
  /** The first match applies. Group 1 captures the numeral. */
  patterns: [Certainty, RegExp][];
};

export type ProblemNumber = { number: number; certainty: Certainty };

/** `Question 1`, `Q1`, `#1`, `第1题`, `例1` */
const KEYWORD_STYLE: NumberingStyle = {
  level: 'problem',
  patterns: [
    ['certain', /^(?:question|problem|example|task)\s*#?(?:\d+[.-])?(\d{1,3})(?!\d)/i],
    ['certain', /^(?:Qn?\.?|No\.|#)\s*(\d{1,3})(?!\d|\s*=)/i],
    ['certain', /^第\s*(\d{1,3}|[一二三四五六七八九十]+)\s*[题題問](?!\s*[图圖])/],
    ['certain', /^[【[]?(?:例[题題]?|[问問][题題]?|[题題]目?|문제|प्रश्न)\s*(\d{1,3})(?!\d)/],
  ],
};

/** `1.` and `1、`, also after recognition has misread the digit, the space or the punctuation. */
const PERIOD_STYLE: NumberingStyle = {
  level: 'problem',
  patterns: [
    ['certain', /^[*★]?(\d{1,3})\s?(?:、|[.:。](?!\d))/],
    ['unlikely', /^(\d{1,3})[.,]\d+(?:$|%|\s[a-z]|[a-z]{2})/i],
    ['ambiguous', /^(\d{1,3})\s*[.,(A-Z\u4e00-\u9fff]/],
    ['ambiguous', /^([IlSZ])[.、]/],
    ['unlikely', /^(\d{1,3})(?:\s|$)/],
  ],
};

/** `1)` */
const CLOSING_PARENTHESIS_STYLE: NumberingStyle = {
  level: 'problem',
  patterns: [['certain', /^(\d{1,3})\s?\)/]],
};

/** `1 Work out the area`, `1 (a)` */
const BARE_STYLE: NumberingStyle = {
  level: 'problem',
  patterns: [
    ['certain', /^(\d{1,2})\s+(?:\(a\)|(?:A|[A-Z][a-z]+)(?:\s+\S+){3})/],
    ['likely', /^(\d{1,2})\s+[(A-Z]/],
    ['ambiguous', /^(\d{1,2})\s+[\u3040-\u9fff]/],
    ['unlikely', /^(\d{1,2})(?:\s|$)/],
  ],
};

/** `4.1 A block slides`, where 4 is the chapter. */
const CHAPTER_STYLE: NumberingStyle = {
  level: 'subpart',
  patterns: [['certain', /^\d{1,2}[.-](\d{1,3})\.?\s+(?:A\s|[A-Z][a-z])/]],
};

/** `Exercise 1`, `练习1` */
const EXERCISE_STYLE: NumberingStyle = {
  level: 'section',
  patterns: [['certain', /^(?:exercise|ex\.|练习|練習|习题)\s*(?:\d+\.)?(\d{1,3})/i]],
};

/** `(1)`, `[1]`. With no text after it, it is usually the mark allocation of a problem. */
const BRACKET_STYLE: NumberingStyle = {
  level: 'subpart',
  patterns: [
    ['certain', /^[([【]\s*(\d{1,3})\s*[)\]】]\s*\S/],
    ['ambiguous', /^[([【]\s*(\d{1,3})\s*[)\]】]/],
  ],
};

const CIRCLED_STYLE: NumberingStyle = { level: 'subpart', patterns: [['certain', /^([①-⑳])/]] };

/** `一、选择题`, `II. Short answer` */
const SECTION_STYLE: NumberingStyle = {
  level: 'section',
  patterns: [
    ['certain', /^([一二三四五六七八九十]{1,3})\s*[、.,]/],
    ['likely', /^([IVX]{1,4})[.、]/],
  ],
};

/** In order of precedence: a style usually numbers the sub-parts of the styles before it. */
export const NUMBERING_STYLES: readonly NumberingStyle[] = [
  KEYWORD_STYLE,
  PERIOD_STYLE,
  CLOSING_PARENTHESIS_STYLE,
  BARE_STYLE,
  CHAPTER_STYLE,
  EXERCISE_STYLE,
  BRACKET_STYLE,
  CIRCLED_STYLE,
  SECTION_STYLE,
];

const NAMED_SECTION_PATTERN =
  /^(?:(?:Section|SECTION|Part|PART)\s+(?:[A-H]|[IVX]+|\d|One|Two|Three)\b|第.{1,3}(?:部分|卷|节))/;
const CHINESE_DIGITS = [...'一二三四五六七八九'];
const CIRCLED_NUMERALS = [...'①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳'];
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];
const MISREAD_DIGITS: Record<string, number> = { l: 1, Z: 2, S: 5 };

function parseNumeral(numeral: string): number {
  if (numeral.includes('十')) {
    const [tens, units] = numeral.split('十');
    return (tens ? parseNumeral(tens) : 1) * 10 + (units ? parseNumeral(units) : 0);
  }
  const numerals = [CHINESE_DIGITS, CIRCLED_NUMERALS, ROMAN_NUMERALS].find((candidates) =>
    candidates.includes(numeral),
  );
  return numerals ? numerals.indexOf(numeral) + 1 : (MISREAD_DIGITS[numeral] ?? Number(numeral));
}

/** Converts full-width forms only, because NFKC on the whole text would turn `①` into `1`. */
function normalizeWidth(text: string): string {
  return text.trim().replace(/[\uff01-\uff5e]+/g, (characters) => characters.normalize('NFKC'));
}

/** Returns the number that `text` starts with, when it is written in `style`. */
export function parseProblemNumber(text: string, style: NumberingStyle): ProblemNumber | null {
  const normalizedText = normalizeWidth(text);
  for (const [certainty, pattern] of style.patterns) {
    const numeral = pattern.exec(normalizedText)?.[1];
    const number = numeral ? parseNumeral(numeral) : 0;
    if (number > 0) return { number, certainty };
  }
  return null;
}

export function isSectionHeading(text: string): boolean {
  return (
    NAMED_SECTION_PATTERN.test(normalizeWidth(text)) ||
    [EXERCISE_STYLE, SECTION_STYLE].some(
      (style) => parseProblemNumber(text, style)?.certainty === 'certain',
    )
  );
}

/** Returns whether `text` starts like a printed heading, such as `Example 2` or `二、填空题`. */
export function isHeading(text: string): boolean {
  return isSectionHeading(text) || parseProblemNumber(text, KEYWORD_STYLE) !== null;
}
