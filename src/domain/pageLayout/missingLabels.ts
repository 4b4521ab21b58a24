import { type Frame, getBottom, getHorizontalOverlap } from '../geometry';
import type { Column } from './columns';
import { isAligned, isIndented, type NumberLabel } from './labels';
import type { Page } from './page';

/**
 * Returns the line that begins the problem before `next`: the only one at the margin, with
 * indented lines under it. Any less distinct layout could be a wrapped line of `previous`.
 */
function findUnlabeledStart(
  previous: NumberLabel | undefined,
  next: NumberLabel,
  page: Page,
): Frame | null {
  const frames = page.lines
    .map(({ frame }) => frame)
    .filter((frame) => frame.top > (previous?.frame.top ?? -Infinity) && frame.top < next.frame.top)
    .filter((frame) => getHorizontalOverlap(frame, next.frame) > 0)
    .filter((frame) => !page.headings.includes(frame));
  const [start, ...otherStarts] = frames.filter((frame) => isAligned(frame, next.frame, page));
  if (!start || otherStarts.length > 0) return null;
  if (previous && start.top - getBottom(previous.frame) < page.lineHeight) return null;
  const hasBody = frames.some((frame) => frame.top > start.top && isIndented(frame, start, page));
  return hasBody ? start : null;
}

/** Adds a label for each single number that recognition missed, where the layout locates it. */
export function addMissingLabels(column: Column, page: Page): Column {
  return column.flatMap((label, index): NumberLabel[] => {
    const previous = column[index - 1];
    const isOneMissing = label.number === (previous?.number ?? 0) + 2;
    const frame = isOneMissing ? findUnlabeledStart(previous, label, page) : null;
    return frame ? [{ number: label.number - 1, certainty: 'ambiguous', frame }, label] : [label];
  });
}
