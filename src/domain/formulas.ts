export type FormulaSegment = {
  type: 'text' | 'formula';
  /** The text, or the TeX without its delimiters. */
  value: string;
};

export type SourceSegment = FormulaSegment & {
  /** The segment as typed, delimiters included. */
  source: string;
  /** Whether the segment is a formula that takes a line of its own. */
  isDisplay: boolean;
};

/** Maps the index of each `{` to the index of its `}`. */
type BracePairs = Map<number, number>;

const CHEMISTRY_OPENER = '\\ce{';
const CLOSERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };

const TEX_SYNTAX = /\\[a-z%]|[\^_][a-z\d{(+-]/i;
const LEADING_AMOUNT = /^ ?\.?\d/;
/** Matches `3 and a book`, `3 a day` and `3，求`, but not `2 ab + c`. */
const AMOUNT_BEFORE_PROSE =
  /^ ?[\d.,]*\d[a-z]?(?:\/[a-z]+)?[.,;:!?)]*(?:\s+\p{L}{2,}[.,;:]?\s+(?![-+=<>^\\])|\s+\p{L} \p{L}{3}|\s*[\p{Lo}，。、；])/iu;
/** Matches an amount that ends a sentence, the opener of another formula, or a blank line. */
const FORMULA_INTERRUPTION = /^[\d.,]*\d[.?]\s|[^\\]\\\(|\n\s*\n/;
const CJK_PROSE = /^[\p{Lo},;，。、；]+$/u;
const BINARY_OPERATION = /[\p{L}\d)\]|'] ?[-+*/=<>≤≥≠×÷−] ?[-\p{L}\d([|]/u;
/** Matches a lone operand between spaces, such as ` 2x `, ` ABC ` or ` f(x) `. */
const PADDED_OPERAND = /^ (?:-?[\d.]*[a-z]?|[A-Z]+|\w?'?[([][^$]*[)\]]) $/;

/** Splits `text` into plain text and TeX formulas. Malformed formulas remain text. */
export function parseFormulaSegments(text: string): FormulaSegment[] {
  return parseSourceSegments(text).map(({ type, value }) => ({ type, value }));
}

/** Like `parseFormulaSegments`, with what renderers need. The sources concatenate to `text`. */
export function parseSourceSegments(text: string): SourceSegment[] {
  // Matching `\\` and `\$` consumes them, so that they open nothing.
  const openerPattern = /\\ce\{|\\[\\$([]|\$\$?/g;
  const segments: SourceSegment[] = [];
  let bracePairs: BracePairs | undefined;
  let textStart = 0;

  for (let match = openerPattern.exec(text); match; match = openerPattern.exec(text)) {
    bracePairs ??= findBracePairs(text);
    const formula =
      match[0] === CHEMISTRY_OPENER
        ? readChemistry(text, match.index, bracePairs)
        : readDelimitedFormula(text, match.index, match[0], bracePairs);
    if (formula) {
      segments.push(createTextSegment(text.slice(textStart, match.index)), formula);
      textStart = match.index + formula.source.length;
      openerPattern.lastIndex = textStart;
    }
  }
  segments.push(createTextSegment(text.slice(textStart)));
  return segments.filter((segment) => segment.source !== '');
}

function createTextSegment(source: string): SourceSegment {
  return { type: 'text', value: source, source, isDisplay: false };
}

function findBracePairs(text: string): BracePairs {
  const pairs: BracePairs = new Map();
  const openIndexes: number[] = [];
  for (const match of text.matchAll(/\\.|[{}]/g)) {
    if (match[0] === '{') openIndexes.push(match.index);
    const openIndex = match[0] === '}' ? openIndexes.pop() : undefined;
    if (openIndex !== undefined) pairs.set(openIndex, match.index);
  }
  return pairs;
}

function readChemistry(text: string, start: number, bracePairs: BracePairs): SourceSegment | null {
  const closerIndex = bracePairs.get(start + CHEMISTRY_OPENER.length - 1);
  if (closerIndex === undefined) return null;
  const source = text.slice(start, closerIndex + 1);
  return { type: 'formula', value: source, source, isDisplay: false };
}

function readDelimitedFormula(
  text: string,
  start: number,
  opener: string,
  bracePairs: BracePairs,
): SourceSegment | null {
  const closer = CLOSERS[opener];
  if (!closer) return null;

  // Skipping brace groups and stopping at a repeated opener keeps the whole parse linear.
  let index = start + opener.length;
  while (!text.startsWith(closer, index)) {
    if (index >= text.length || text[index] === '}' || text.startsWith(opener, index)) return null;
    if (text[index] === '{') index = bracePairs.get(index) ?? text.length;
    index += text[index] === '\\' ? 2 : 1;
  }

  const content = text.slice(start + opener.length, index);
  const end = index + closer.length;
  if (content.trim() === '') return null;
  if (opener === '$' && !isInlineMath(content, text.charAt(start - 1), text.slice(end, end + 2))) {
    return null;
  }
  return {
    type: 'formula',
    value: content.trim(),
    source: text.slice(start, end),
    isDisplay: opener === '$$' || opener === '\\[',
  };
}

/** Decides whether the dollar signs around `content` are delimiters or currency symbols. */
function isInlineMath(content: string, textBefore: string, textAfter: string): boolean {
  const isContentUnfinished = /[-+=/\s,;:(~–]$/.test(content);
  const isCloserAnOpener = isContentUnfinished && /^[\w\\?]/.test(textAfter);
  const isCloserBeforeAmount = /[-+=] $/.test(content)
    ? LEADING_AMOUNT.test(textAfter)
    : /^\d/.test(textAfter);

  if (LEADING_AMOUNT.test(content) && (isCloserAnOpener || isCloserBeforeAmount)) return false;
  if (AMOUNT_BEFORE_PROSE.test(content) || FORMULA_INTERRUPTION.test(content)) return false;
  if (TEX_SYNTAX.test(content)) return true;

  // Without TeX syntax, any sign of a price decides against a formula.
  if (/\d/.test(textBefore) || isCloserBeforeAmount || isCloserAnOpener) return false;
  if (content.includes('\n') || CJK_PROSE.test(content)) return false;
  const isPadded = content !== content.trim();
  return !isPadded || BINARY_OPERATION.test(content) || PADDED_OPERAND.test(content);
}
