import { getRight } from '../geometry';
import {
  findLabels,
  isAligned,
  isIndented,
  isNextInRow,
  isSameRow,
  type NumberLabel,
} from './labels';
import { NUMBERING_STYLES, type NumberingStyle } from './numberingStyles';
import type { Page } from './page';
import { isAscending, selectSequence } from './sequence';

/** The labels that begin the problems of one column. Some may be side by side. */
export type Column = NumberLabel[];

type Layout = { style: NumberingStyle; columns: Column[] };

const MIN_COLUMN_WIDTH_RATIO = 0.12;
const MIN_ANSWER_COLUMN_LEFT_RATIO = 0.6;
const MARGIN_TOLERANCE_LINES = 2;

export function getColumnLeft(column: Column): number {
  return Math.min(...column.map(({ frame }) => frame.left));
}

/** Returns whether `label` is evidence of a margin, unlike a number in the learner's working. */
function isMarginAnchor(label: NumberLabel, labels: readonly NumberLabel[], page: Page): boolean {
  if (label.certainty === 'certain') return true;
  if (label.certainty === 'unlikely') return false;
  return labels.some(
    (next) => next.number === label.number + 1 && isAligned(label.frame, next.frame, page),
  );
}

/** Groups `labels` by the margin that they start at, from left to right. */
function groupByMargin(labels: readonly NumberLabel[], page: Page): NumberLabel[][] {
  const anchorLefts = labels
    .filter((label) => isMarginAnchor(label, labels, page))
    .map(({ frame }) => frame.left)
    .sort((first, second) => first - second);
  const ranges: { min: number; max: number }[] = [];
  for (const left of anchorLefts) {
    const range = ranges.at(-1);
    if (range && left - range.max < page.size.width * MIN_COLUMN_WIDTH_RATIO) range.max = left;
    else ranges.push({ min: left, max: left });
  }
  const tolerance = page.lineHeight * MARGIN_TOLERANCE_LINES;
  return ranges.map(({ min, max }) =>
    labels.filter(({ frame }) => frame.left >= min - tolerance && frame.left <= max + tolerance),
  );
}

/** Returns whether most of `labels` continue a row of `column`, as in a grid numbered across. */
function isRowContinuation(labels: readonly NumberLabel[], column: Column, page: Page): boolean {
  const adjacentLabels = labels.filter((label) =>
    column.some((previous) => isNextInRow(previous, label, page)),
  );
  return adjacentLabels.length > labels.length / 2;
}

/** Returns whether few lines cross the margin of `labels`. A title above the problems is ignored. */
function hasGutter(labels: NumberLabel[], previousColumn: Column, page: Page): boolean {
  const left = getColumnLeft(labels);
  const top = Math.min(...[...previousColumn, ...labels].map(({ frame }) => frame.top));
  const crossingLines = page.lines.filter(
    ({ frame }) =>
      frame.top >= top &&
      frame.left < left - page.lineHeight * MARGIN_TOLERANCE_LINES &&
      getRight(frame) > left + page.lineHeight,
  );
  return crossingLines.length < labels.length / 2;
}

/** Returns whether `labels` number the answer blanks at the right margin of a worksheet. */
function isAnswerColumn(labels: NumberLabel[], previousColumn: Column, page: Page): boolean {
  return (
    labels.every((label) =>
      previousColumn.some(
        ({ number, frame }) => number === label.number && isSameRow(frame, label.frame, page),
      ),
    ) && getColumnLeft(labels) > page.size.width * MIN_ANSWER_COLUMN_LEFT_RATIO
  );
}

function isNextColumn(labels: NumberLabel[], previousColumn: Column, page: Page): boolean {
  const isNumberingPlausible =
    labels.length > 1 ||
    labels.some(
      (label) =>
        label.number === 1 || previousColumn.slice(-1).some((last) => isAscending(last, label)),
    );
  return (
    isNumberingPlausible &&
    !isAnswerColumn(labels, previousColumn, page) &&
    hasGutter(labels, previousColumn, page)
  );
}

function createLayout(page: Page, style: NumberingStyle): Layout {
  const sequences = groupByMargin(findLabels(page, style), page)
    .map((labels) => selectSequence(labels, page))
    .filter((labels) => labels.length > 0);
  const columns: Column[] = [];
  for (const labels of sequences) {
    const column = columns.at(-1);
    if (column && isRowContinuation(labels, column, page)) column.push(...labels);
    else if (!column || isNextColumn(labels, column, page)) columns.push(labels);
  }
  return { style, columns };
}

function hasCertainLabel({ columns }: Layout): boolean {
  return columns.flat().some((label) => label.certainty === 'certain');
}

/** Returns whether `inner` is an indented list or a stray number within a problem of `outer`. */
function isNestedLayout(inner: Layout, outer: Layout, page: Page): boolean {
  const [first, ...otherLabels] = inner.columns.flat();
  if (!first || outer.style.level !== 'problem') return false;
  const outerLabels = outer.columns[0] ?? [];
  const parent = outerLabels.findLast(({ frame }) => frame.top < first.frame.top);
  if (!parent) return false;
  const isStray = otherLabels.length === 0 && outerLabels.length > 1;
  return isStray || isIndented(first.frame, parent.frame, page);
}

/** Returns the columns of the page's outermost numbering, from left to right. */
export function findColumns(page: Page): Column[] {
  const layouts = NUMBERING_STYLES.map((style) => createLayout(page, style)).filter(
    ({ columns }) => columns.length > 0,
  );
  const candidates = layouts.some(hasCertainLabel) ? layouts.filter(hasCertainLabel) : layouts;
  const outermostLayout = candidates.find(
    (layout) =>
      !candidates.some((outer) => outer !== layout && isNestedLayout(layout, outer, page)),
  );
  return outermostLayout?.columns ?? [];
}
