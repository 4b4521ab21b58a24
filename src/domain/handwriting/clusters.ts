import type { Frame } from '../geometry';
import { findInkIndices, type InkMap } from './inkMap';

export type Point = { x: number; y: number };

/** Nearby pixels of one ink: a word, a mark or a block of working. */
export type Cluster = { points: Point[]; frame: Frame; isOnRule: boolean };

/** Pixels in the same or adjacent cells are joined. Cells are wide, so letters join into words. */
const CELL_WIDTH = 10;
const CELL_HEIGHT = 3;
const MIN_RULE_SPAN_RATIO = 0.7;
const MIN_RULE_INK_RATIO = 0.3;
const MIN_RULE_RUN_LENGTH = 20;

function getPointsFrame(points: readonly Point[]): Frame {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** Groups `points` by a non-negative integer, and returns the frame of each group in that order. */
export function getGroupFrames(
  points: readonly Point[],
  getIndex: (point: Point) => number,
): Frame[] {
  const groups: Record<number, Point[]> = {};
  for (const point of points) (groups[getIndex(point)] ??= []).push(point);
  return Object.values(groups).map(getPointsFrame);
}

/** Removes the cells connected to `startKey` from `cells`, and returns their points. */
function takeConnectedPoints(
  cells: Map<number, Point[]>,
  startKey: number,
  rowStride: number,
): Point[] {
  const connectedCells: Point[][] = [];
  const pendingKeys = [startKey];
  for (let key = pendingKeys.pop(); key !== undefined; key = pendingKeys.pop()) {
    const points = cells.get(key);
    if (!points) continue;
    cells.delete(key);
    connectedCells.push(points);
    for (const rowKey of [key - rowStride, key, key + rowStride]) {
      pendingKeys.push(rowKey - 1, rowKey, rowKey + 1);
    }
  }
  return connectedCells.flat();
}

function groupPoints(points: readonly Point[], imageWidth: number): Cluster[] {
  const cells = new Map<number, Point[]>();
  for (const point of points) {
    const key = Math.floor(point.y / CELL_HEIGHT) * imageWidth + Math.floor(point.x / CELL_WIDTH);
    const cellPoints = cells.get(key);
    if (cellPoints) cellPoints.push(point);
    else cells.set(key, [point]);
  }
  const clusters: Cluster[] = [];
  for (const key of cells.keys()) {
    const connectedPoints = takeConnectedPoints(cells, key, imageWidth);
    clusters.push({
      points: connectedPoints,
      frame: getPointsFrame(connectedPoints),
      isOnRule: false,
    });
  }
  return clusters;
}

/** Returns the points that lie outside long horizontal and vertical runs of `ink`. */
function excludeRules(points: readonly Point[], { inks, width }: InkMap, ink: number): Point[] {
  const indices = points.map(({ x, y }) => y * width + x);
  const ruleIndices = new Set<number>();
  const directions = [
    { step: 1, sideStep: width },
    { step: width, sideStep: 1 },
  ];
  for (const { step, sideStep } of directions) {
    for (const start of indices.filter((index) => inks[index - step] !== ink)) {
      let end = start;
      while (inks[end] === ink) end += step;
      if (end - start < MIN_RULE_RUN_LENGTH * step) continue;
      for (let index = start; index < end; index += step) {
        // A skewed rule has shorter runs on both sides of a long one.
        ruleIndices.add(index - sideStep);
        ruleIndices.add(index);
        ruleIndices.add(index + sideStep);
      }
    }
  }
  return points.filter(({ x, y }) => !ruleIndices.has(y * width + x));
}

/** Returns the clusters of `ink`, with handwriting separated from the notebook rules it touches. */
export function findClusters(inkMap: InkMap, ink: number): Cluster[] {
  const { inks, width, height } = inkMap;
  const points = findInkIndices(inks, ink).map((index) => ({
    x: index % width,
    y: Math.floor(index / width),
  }));
  return groupPoints(points, width).flatMap((cluster) => {
    const spanRatio = Math.max(cluster.frame.width / width, cluster.frame.height / height);
    if (spanRatio < MIN_RULE_SPAN_RATIO) return [cluster];
    const strokePoints = excludeRules(cluster.points, inkMap, ink);
    const ruleInkRatio = 1 - strokePoints.length / cluster.points.length;
    if (ruleInkRatio < MIN_RULE_INK_RATIO) return [cluster];
    return groupPoints(strokePoints, width).map((part) => ({ ...part, isOnRule: true }));
  });
}
