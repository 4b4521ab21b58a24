import type { SourceSegment } from '../../domain/formulas';
import type { RenderedFormula } from '../../lib/formula/formulaSvg';
import type { FormulaRenderer } from '../../lib/formula/renderFormula';

export type InlineItem = string | RenderedFormula;

export type Paragraph = { items: InlineItem[]; isDisplay: boolean };

const CJK = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef';
const OPENING = '(\\[“‘（「『《【';
const CLOSING = '.,;:!?)\\]”’，。、；：！？．）」』》】';
const WORD = new RegExp(`[${OPENING}]*(?:[${CJK}]|[^\\s${CJK}]+)[${CLOSING}]*\\s*|\\s+`, 'g');
const BREAK_AFTER = new RegExp(`(?![${OPENING}])[\\s${CJK}]$`);
const BREAK_BEFORE = new RegExp(`^[${CJK}]`);
const LEADING_PUNCTUATION = new RegExp(`^[${CLOSING}]+`);

/** Typesets `segments` and splits them at line breaks and around display formulas. */
export function buildParagraphs(segments: SourceSegment[], render: FormulaRenderer): Paragraph[] {
  const formulas = segments.map(({ type, value, isDisplay }) =>
    type === 'formula' ? render(value, isDisplay) : null,
  );
  const isDisplayAt = (index: number): boolean =>
    Boolean(formulas[index] && segments[index]?.isDisplay);
  const paragraphs: Paragraph[] = [];
  const appendInline = (item: InlineItem): void => {
    const paragraph = paragraphs.at(-1);
    if (paragraph && !paragraph.isDisplay) paragraph.items.push(item);
    else paragraphs.push({ items: [item], isDisplay: false });
  };

  segments.forEach(({ source, isDisplay }, index) => {
    const formula = formulas[index];
    if (formula && isDisplay) {
      paragraphs.push({ items: [formula], isDisplay });
    } else if (formula) {
      appendInline(formula);
    } else {
      let text = source;
      if (isDisplayAt(index - 1)) {
        paragraphs.at(-1)?.items.push(...(source.match(LEADING_PUNCTUATION) ?? []));
        text = source.replace(LEADING_PUNCTUATION, '').trimStart();
      }
      const [firstLine, ...lines] = (isDisplayAt(index + 1) ? text.trimEnd() : text).split(/\r?\n/);
      if (firstLine) appendInline(firstLine);
      paragraphs.push(...lines.map((line) => ({ items: line ? [line] : [], isDisplay: false })));
    }
  });
  return paragraphs;
}

/**
 * Splits `items` into words, between which a line may wrap: after a space or a CJK character.
 * A formula shares a word with the punctuation or suffix that touches it.
 */
export function splitIntoWords(items: InlineItem[]): InlineItem[][] {
  const fragments = items.flatMap<InlineItem>((item) =>
    typeof item === 'string' ? (item.match(WORD) ?? []) : item,
  );
  const words: InlineItem[][] = [];
  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    if (!previous || canWrapBetween(previous, fragment)) words.push([fragment]);
    else words.at(-1)?.push(fragment);
  });
  return words;
}

function canWrapBetween(previous: InlineItem, next: InlineItem): boolean {
  if (typeof next !== 'string') return typeof previous !== 'string' || BREAK_AFTER.test(previous);
  return (
    typeof previous === 'string' || (BREAK_BEFORE.test(next) && !LEADING_PUNCTUATION.test(next))
  );
}
