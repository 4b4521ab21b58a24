import {
  type Frame,
  getArea,
  getCenterY,
  getHorizontalOverlap,
  getVerticalOverlap,
  intersectFrames,
} from '../geometry';

/** One line of recognized text, with its frame in image pixels. */
export type RecognizedLine = { text: string; frame: Frame };

type Row = { lines: RecognizedLine[]; firstFrame: Frame; lastFrame: Frame };

const MIN_ROW_OVERLAP_RATIO = 0.4;
const MAX_HORIZONTAL_OVERLAP_RATIO = 0.5;
const MAX_MASKED_AREA_RATIO = 0.5;
const PROBLEM_NUMBER_PATTERN = /^\d{1,3} ?[.．、)](?!\d)\s*/;

/** Returns the fraction of the lower height that two frames share, or 0 when they are stacked. */
function getRowOverlapRatio(first: Frame, second: Frame): number {
  const isStacked =
    getHorizontalOverlap(first, second) >
    Math.min(first.width, second.width) * MAX_HORIZONTAL_OVERLAP_RATIO;
  return isStacked ? 0 : getVerticalOverlap(first, second) / Math.min(first.height, second.height);
}

function findRowToExtend(rows: readonly Row[], frame: Frame): Row | undefined {
  let bestRow: Row | undefined;
  let bestRatio = MIN_ROW_OVERLAP_RATIO;
  for (const row of rows) {
    const ratio = getRowOverlapRatio(row.lastFrame, frame);
    if (ratio > bestRatio) {
      bestRow = row;
      bestRatio = ratio;
    }
  }
  return bestRow;
}

/**
 * Returns rows from top to bottom, each ordered from left to right. A line is compared with its
 * left neighbor only, so a row can drift vertically across a skewed photo.
 */
function groupLinesIntoRows(lines: readonly RecognizedLine[]): RecognizedLine[][] {
  const rows: Row[] = [];
  for (const line of [...lines].sort((first, second) => first.frame.left - second.frame.left)) {
    const row = findRowToExtend(rows, line.frame);
    if (row) {
      row.lines.push(line);
      row.lastFrame = line.frame;
    } else {
      rows.push({ lines: [line], firstFrame: line.frame, lastFrame: line.frame });
    }
  }
  return rows
    .sort((first, second) => getCenterY(first.firstFrame) - getCenterY(second.firstFrame))
    .map((row) => row.lines);
}

/** Returns the text in reading order, with a space within a row and a newline between rows. */
export function joinRecognizedLines(lines: readonly RecognizedLine[]): string {
  return groupLinesIntoRows(lines.filter((line) => line.text.trim() !== ''))
    .map((row) => row.map((line) => line.text.trim()).join(' '))
    .join('\n');
}

/** Removes a leading "7." unless `text` is a numbered list. */
export function removeProblemNumber(text: string): string {
  const numberedLines = text.split('\n').filter((line) => PROBLEM_NUMBER_PATTERN.test(line));
  return numberedLines.length === 1 ? text.replace(PROBLEM_NUMBER_PATTERN, '') : text;
}

/** Returns the area of `frame` under the union of `masks`, by inclusion and exclusion. */
function getMaskedArea(frame: Frame, masks: readonly Frame[]): number {
  if (getArea(frame) === 0) return 0;
  return masks.reduce((area, mask, index) => {
    const maskedFrame = intersectFrames(frame, mask);
    return area + getArea(maskedFrame) - getMaskedArea(maskedFrame, masks.slice(0, index));
  }, 0);
}

/** Drops the lines that lie mostly under `masks`, which are in the pixel space of the lines. */
export function excludeMaskedLines(
  lines: readonly RecognizedLine[],
  masks: readonly Frame[],
): RecognizedLine[] {
  return lines.filter(
    ({ frame }) => getMaskedArea(frame, masks) <= getArea(frame) * MAX_MASKED_AREA_RATIO,
  );
}
