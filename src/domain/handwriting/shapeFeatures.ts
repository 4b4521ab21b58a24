import { type Frame, getArea, getBottom } from '../geometry';
import { type Cluster, getGroupFrames, type Point } from './clusters';
import {
  BYTES_PER_PIXEL,
  FAINT_INK,
  findInkIndices,
  getRows,
  type InkMap,
  type Pixels,
} from './inkMap';

/** Each value tends to be higher for type than for handwriting, but none separates them alone. */
export type ShapeFeatures = {
  /** From -1, when all edges are diagonal, to 1, when all are horizontal or vertical. */
  axisAlignment: number;
  /** The fraction of the width that rests on one straight baseline. */
  baselineRegularity: number;
  /** The fraction of the area around the characters that is ink. */
  density: number;
};

export type MeasuredCluster = Cluster & { features: ShapeFeatures };

/** A cluster is measured in vertical slices of about one character. */
const SLICE_WIDTH = 10;
const MIN_BASELINE_SLICE_COUNT = 4;
/** Skews from -4 to 4 degrees. */
const BASELINE_SLOPES = Array.from({ length: 29 }, (_, index) => (index - 14) * 0.005);

/** Returns the mean of cos(4θ) over the gradient directions θ, weighted by gradient energy. */
function measureAxisAlignment(points: readonly Point[], { data, width }: Pixels): number {
  const rowBytes = width * BYTES_PER_PIXEL;
  let alignedEnergy = 0;
  let totalEnergy = 0;
  for (const { x, y } of points) {
    const greenOffset = y * rowBytes + x * BYTES_PER_PIXEL + 1;
    const topLeft = data[greenOffset] ?? 0;
    const topRight = data[greenOffset + BYTES_PER_PIXEL] ?? topLeft;
    const bottomLeft = data[greenOffset + rowBytes] ?? topLeft;
    const bottomRight = data[greenOffset + rowBytes + BYTES_PER_PIXEL] ?? topRight;
    const energyX = (topRight + bottomRight - topLeft - bottomLeft) ** 2;
    const energyY = (bottomLeft + bottomRight - topLeft - topRight) ** 2;
    const energy = energyX + energyY;
    if (energy > 0) alignedEnergy += energy - (8 * energyX * energyY) / energy;
    totalEnergy += energy;
  }
  return totalEnergy > 0 ? alignedEnergy / totalEnergy : 1;
}

/** Returns the most slices that end within two pixels of one line with `slope`. */
function countSlicesOnBaseline(slices: readonly Frame[], slope: number): number {
  const counts = new Map<number, number>();
  for (const slice of slices) {
    const offset = Math.round(getBottom(slice) - slope * slice.left);
    counts.set(offset, (counts.get(offset) ?? 0) + 1);
  }
  return Math.max(...[...counts].map(([offset, count]) => count + (counts.get(offset + 1) ?? 0)));
}

function measureBaselineRegularity(slices: readonly Frame[]): number {
  if (slices.length < MIN_BASELINE_SLICE_COUNT) return 0;
  const counts = BASELINE_SLOPES.map((slope) => countSlicesOnBaseline(slices, slope));
  return Math.max(...counts) / slices.length;
}

function findFaintPoints(frame: Frame, inkMap: InkMap): Point[] {
  return getRows(inkMap, frame).flatMap((row, y) =>
    findInkIndices(row, FAINT_INK).map((x) => ({ x: frame.left + x, y: frame.top + y })),
  );
}

export function measureCluster(cluster: Cluster, inkMap: InkMap, pixels: Pixels): MeasuredCluster {
  const { frame } = cluster;
  // Thin type loses color in compression, and would look irregular without its faint pixels.
  const points = cluster.points.concat(findFaintPoints(frame, inkMap));
  const slices = getGroupFrames(points, ({ x }) => Math.floor((x - frame.left) / SLICE_WIDTH));
  const features = {
    axisAlignment: measureAxisAlignment(points, pixels),
    // Handwriting that follows a rule is as straight as type.
    baselineRegularity: cluster.isOnRule ? 0 : measureBaselineRegularity(slices),
    density: points.length / slices.reduce((sum, slice) => sum + getArea(slice), 0),
  };
  return { ...cluster, features };
}
