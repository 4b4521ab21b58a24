import type { RecognizedLine } from '../capture/recognizedText';
import { type Frame, getRight } from '../geometry';
import { type NumberingStyle, parseProblemNumber, type ProblemNumber } from './numberingStyles';
import type { Page } from './page';

/** A number that may begin a problem, with the frame of its line. */
export type NumberLabel = ProblemNumber & { frame: Frame };

const DETACHED_NUMBER_PATTERN = /^[(（]?[\d０-９]{1,3}[)）]?$/;
const MAX_DETACHED_NUMBER_GAP_LINES = 4;
const ALIGNMENT_TOLERANCE_LINES = 0.7;
/** The tangent of 4 degrees. */
const MAX_SKEW_SLOPE = 0.07;

/** Returns the offset that skew and imprecise frames can cause over `distance` pixels. */
function getTolerance(distance: number, page: Page): number {
  return page.lineHeight * ALIGNMENT_TOLERANCE_LINES + Math.abs(distance) * MAX_SKEW_SLOPE;
}

export function isSameRow(first: Frame, second: Frame, page: Page): boolean {
  return Math.abs(first.top - second.top) <= getTolerance(first.left - second.left, page);
}

/** Returns whether two frames start at the same margin. */
export function isAligned(first: Frame, second: Frame, page: Page): boolean {
  return Math.abs(first.left - second.left) <= getTolerance(first.top - second.top, page);
}

export function isIndented(frame: Frame, reference: Frame, page: Page): boolean {
  return frame.left > reference.left && !isAligned(frame, reference, page);
}

/** Returns whether `next` is the following number and stands on the right of `previous`. */
export function isNextInRow(previous: NumberLabel, next: NumberLabel, page: Page): boolean {
  return (
    next.number === previous.number + 1 &&
    isSameRow(previous.frame, next.frame, page) &&
    isIndented(next.frame, previous.frame, page)
  );
}

/** Appends the text on its right to a number that was recognized as its own line. */
function getLabelText({ text, frame }: RecognizedLine, page: Page): string {
  if (!DETACHED_NUMBER_PATTERN.test(text.trim())) return text;
  const maxLeft = getRight(frame) + page.lineHeight * MAX_DETACHED_NUMBER_GAP_LINES;
  const adjacentLine = page.lines.find(
    (line) =>
      line.frame.left > frame.left &&
      line.frame.left <= maxLeft &&
      isSameRow(line.frame, frame, page),
  );
  return adjacentLine ? `${text} ${adjacentLine.text}` : text;
}

/** Returns a label for every line that starts with a number in `style`, from top to bottom. */
export function findLabels(page: Page, style: NumberingStyle): NumberLabel[] {
  return page.lines.flatMap((line) => {
    const problemNumber = parseProblemNumber(getLabelText(line, page), style);
    return problemNumber ? [{ ...problemNumber, frame: line.frame }] : [];
  });
}
