import type { RecognizedLine } from '../capture/recognizedText';
import { type Frame, getBottom, type Size } from '../geometry';
import { isSectionHeading } from './numberingStyles';

export type Page = {
  size: Size;
  /** All lines except the footer, from top to bottom. */
  lines: RecognizedLine[];
  headings: Frame[];
  /** The median line height in pixels, which is the unit of every `*_LINES` constant. */
  lineHeight: number;
  /** The top of the footer, or the image height on a page without one. */
  bodyBottom: number;
};

const MIN_FOOTER_TEXT_TOP_RATIO = 0.8;
/** Stricter, because a number alone can also be the learner's answer. */
const MIN_PAGE_NUMBER_TOP_RATIO = 0.9;
const FOOTER_TEXT_PATTERN =
  /^page\s*\d|page\s*\d+\s*(?:of|\/)\s*\d|第\s*\d+\s*页|^\W*turn over|next page\W*$|©|^copyright/i;
const PAGE_NUMBER_PATTERN = /^[-–—·\s]*\d{1,3}(?:\s*(?:\/|of)\s*\d{1,3})?[-–—·\s]*$/;
const LETTERED_PART_PATTERN = /^part\s+[A-H]\b/i;
const NUMBERED_LINE_PATTERN = /^\d+[.)]\s/;

function isFooter(line: RecognizedLine, lines: readonly RecognizedLine[], size: Size): boolean {
  const topRatio = line.frame.top / size.height;
  if (FOOTER_TEXT_PATTERN.test(line.text)) return topRatio >= MIN_FOOTER_TEXT_TOP_RATIO;
  return (
    PAGE_NUMBER_PATTERN.test(line.text) &&
    topRatio >= MIN_PAGE_NUMBER_TOP_RATIO &&
    lines.every(({ frame }) => frame.top < getBottom(line.frame))
  );
}

function getMedianHeight(lines: readonly RecognizedLine[]): number {
  const heights = lines.map(({ frame }) => frame.height).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** `Part B` is a heading only directly above a numbered problem; elsewhere it is a sub-part. */
function findHeadings(lines: readonly RecognizedLine[]): Frame[] {
  return lines
    .filter(({ text }, index) =>
      LETTERED_PART_PATTERN.test(text)
        ? NUMBERED_LINE_PATTERN.test(lines[index + 1]?.text ?? '')
        : isSectionHeading(text),
    )
    .map(({ frame }) => frame);
}

export function createPage(recognizedLines: readonly RecognizedLine[], size: Size): Page {
  const footers = recognizedLines.filter((line) => isFooter(line, recognizedLines, size));
  const bodyBottom = Math.min(size.height, ...footers.map(({ frame }) => frame.top));
  const lines = recognizedLines
    .filter(({ text, frame }) => text.trim() !== '' && frame.top < bodyBottom)
    .sort(
      (first, second) => first.frame.top - second.frame.top || first.frame.left - second.frame.left,
    );
  const headings = findHeadings(lines);
  return { size, lines, headings, lineHeight: getMedianHeight(lines), bodyBottom };
}
