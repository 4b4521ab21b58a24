import { isAligned, isIndented, type NumberLabel } from './labels';
import type { Certainty } from './numberingStyles';
import type { Page } from './page';

type Sequence = { labels: NumberLabel[]; score: number };

/** One consecutive step outweighs an ambiguous label, and two outweigh an unlikely label. */
const LABEL_SCORES: Record<Certainty, number> = {
  certain: 3,
  likely: -1,
  ambiguous: -2,
  unlikely: -5,
};
const STEP_SCORES = { consecutive: 4, skip: 0, restart: -1, misaligned: -1, invalid: -Infinity };
const MAX_NUMBER_STEP = 10;
const MAX_HEADING_OFFSET_RATIO = 0.4;
const EMPTY_SEQUENCE: Sequence = { labels: [], score: 0 };

function hasHeadingBetween(upper: NumberLabel, lower: NumberLabel, page: Page): boolean {
  return page.headings.some(
    ({ left, top }) =>
      top > upper.frame.top &&
      top < lower.frame.top &&
      Math.abs(left - lower.frame.left) < page.size.width * MAX_HEADING_OFFSET_RATIO,
  );
}

/** Returns whether `next` continues the numbering of `previous`, possibly after a gap. */
export function isAscending(previous: NumberLabel, next: NumberLabel): boolean {
  return next.number > previous.number && next.number - previous.number <= MAX_NUMBER_STEP;
}

function scoreStep(previous: NumberLabel, next: NumberLabel, page: Page): number {
  const isConsecutive = next.number === previous.number + 1;
  const isNewSection = hasHeadingBetween(previous, next, page);
  if (!isAligned(previous.frame, next.frame, page)) {
    return isConsecutive || isNewSection ? STEP_SCORES.misaligned : STEP_SCORES.invalid;
  }
  if (isConsecutive) return STEP_SCORES.consecutive;
  if (isAscending(previous, next)) return STEP_SCORES.skip;
  return next.number === 1 || isNewSection ? STEP_SCORES.restart : STEP_SCORES.invalid;
}

/** Returns the length of the list 1, 2, 3… inside `parent` that `labels` starts with, or 0. */
function getNestedListLength(
  parent: NumberLabel,
  labels: readonly NumberLabel[],
  page: Page,
): number {
  const [first] = labels;
  if (first?.number !== 1 || hasHeadingBetween(parent, first, page)) return 0;
  const endIndex = labels.findIndex(
    (label, index) => label.number !== index + 1 || !isAligned(label.frame, first.frame, page),
  );
  const isNested =
    isIndented(first.frame, parent.frame, page) || labels[endIndex]?.number === parent.number + 1;
  if (!isNested) return 0;
  return endIndex === -1 ? labels.length : endIndex;
}

function excludeNestedLists(labels: readonly NumberLabel[], page: Page): NumberLabel[] {
  const nestedLabels = new Set<NumberLabel>();
  const plausibleLabels = labels.filter((label) => label.certainty !== 'unlikely');
  plausibleLabels.forEach((parent, index) => {
    if (parent.certainty !== 'certain' || nestedLabels.has(parent)) return;
    const followingLabels = plausibleLabels.slice(index + 1);
    const length = getNestedListLength(parent, followingLabels, page);
    followingLabels.slice(0, length).forEach((label) => nestedLabels.add(label));
  });
  return labels.filter((label) => !nestedLabels.has(label));
}

function extendSequence({ labels, score }: Sequence, label: NumberLabel, page: Page): Sequence {
  const previous = labels.at(-1);
  const stepScore = previous ? scoreStep(previous, label, page) : 0;
  return { labels: [...labels, label], score: score + stepScore + LABEL_SCORES[label.certainty] };
}

function getBestSequence(sequences: readonly Sequence[]): Sequence {
  return sequences.reduce((best, sequence) => (sequence.score > best.score ? sequence : best));
}

/**
 * Returns the subsequence of `labels` (one margin, top to bottom) that is the most plausible
 * problem numbering. Dynamic programming keeps the best sequence that ends at each label.
 */
export function selectSequence(labels: readonly NumberLabel[], page: Page): NumberLabel[] {
  const sequences = [EMPTY_SEQUENCE];
  for (const label of excludeNestedLists(labels, page)) {
    sequences.push(getBestSequence(sequences.map((prefix) => extendSequence(prefix, label, page))));
  }
  return getBestSequence(sequences).labels;
}
