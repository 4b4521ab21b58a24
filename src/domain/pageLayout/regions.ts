import {
  type Frame,
  getBottom,
  getBoundingFrame,
  getCenterX,
  getCenterY,
  getRight,
} from '../geometry';
import { type Column, getColumnLeft } from './columns';
import { isNextInRow, type NumberLabel } from './labels';
import type { Page } from './page';

/** The horizontal extent of a column, and the frames of the lines in it. */
type ColumnArea = { left: number; right: number; frames: Frame[] };

const PADDING_LINES = 0.5;
/** The height kept under a column's last line for unrecognized working, relative to the image. */
const WORKING_HEIGHT_RATIO = 1 / 3;

function getPadding(page: Page): number {
  return page.lineHeight * PADDING_LINES;
}

/** Working can extend past the print, so the right margin is assumed to equal the left one. */
function getContentRight(contentLeft: number, page: Page): number {
  const textRight = Math.max(...page.lines.map(({ frame }) => getRight(frame)));
  return Math.max(textRight + getPadding(page), page.size.width - contentLeft);
}

function getColumnArea(column: Column, columns: readonly Column[], page: Page): ColumnArea {
  const padding = getPadding(page);
  const contentLeft = Math.min(...page.lines.map(({ frame }) => frame.left)) - padding;
  const nextColumn = columns[columns.indexOf(column) + 1];
  const left = column === columns[0] ? contentLeft : getColumnLeft(column) - padding;
  const right = nextColumn
    ? getColumnLeft(nextColumn) - padding
    : getContentRight(contentLeft, page);
  const frames = page.lines
    .map(({ frame }) => frame)
    .filter((frame) => getCenterX(frame) >= left && getCenterX(frame) < right);
  return { left, right, frames };
}

/** Returns the label frames in rows from top to bottom, each ordered from left to right. */
function groupIntoRows(column: Column, page: Page): Frame[][] {
  const rows: NumberLabel[][] = [];
  for (const label of column) {
    const row = rows.find((labels) =>
      labels.some((previous) => isNextInRow(previous, label, page)),
    );
    if (row) row.push(label);
    else rows.push([label]);
  }
  return rows
    .map((labels) => labels.map(({ frame }) => frame))
    .sort((first, second) => getBoundingFrame(first).top - getBoundingFrame(second).top);
}

/** Returns the boundary above `start`: padded, but not so far that it cuts the previous line. */
function getBoundaryAbove(start: Frame, area: ColumnArea, page: Page): number {
  const rowFrames = area.frames.filter(
    (frame) => getCenterY(frame) >= start.top && getCenterY(frame) <= getBottom(start),
  );
  const { top } = getBoundingFrame([start, ...rowFrames]);
  const previousBottom = Math.max(
    ...area.frames.filter((frame) => getCenterY(frame) < start.top).map(getBottom),
  );
  const gapCenter = Math.min(top, (previousBottom + top) / 2);
  return Math.max(top - getPadding(page), gapCenter);
}

function getColumnBottom(area: ColumnArea, page: Page): number {
  const textBottom = Math.max(0, ...area.frames.map(getBottom));
  return Math.min(page.bodyBottom, textBottom + page.size.height * WORKING_HEIGHT_RATIO);
}

/** Rounds the edges, not the size, so that adjacent regions share a boundary exactly. */
function createRegion(left: number, top: number, right: number, bottom: number): Frame {
  return {
    left: Math.round(left),
    top: Math.round(top),
    width: Math.round(right) - Math.round(left),
    height: Math.round(bottom) - Math.round(top),
  };
}

/** Returns a region for each label of `column`. It ends at the next problem or section heading. */
export function getColumnRegions(column: Column, columns: readonly Column[], page: Page): Frame[] {
  const area = getColumnArea(column, columns, page);
  const rows = groupIntoRows(column, page);
  const rowTops = rows.map((row) => getBoundaryAbove(getBoundingFrame(row), area, page));
  const headingTops = page.headings
    .filter((heading) => area.frames.includes(heading))
    .map((heading) => getBoundaryAbove(heading, area, page));
  return rows.flatMap((row, rowIndex) => {
    const [top = 0, ...nextRowTops] = rowTops.slice(rowIndex);
    const nextHeadingTops = headingTops.filter((headingTop) => headingTop > top);
    const bottom = Math.min(getColumnBottom(area, page), ...nextRowTops, ...nextHeadingTops);
    const dividers = row.slice(1).map(({ left }) => left - getPadding(page));
    return [area.left, ...dividers].map((left, index) =>
      createRegion(left, top, dividers[index] ?? area.right, bottom),
    );
  });
}
