import type { RecognizedLine } from '../capture/recognizedText';
import {
  type Frame,
  getArea,
  getBottom,
  getCenterX,
  getCenterY,
  getHorizontalOverlap,
} from '../geometry';
import { isHeading } from '../pageLayout/numberingStyles';
import type { Cluster } from './clusters';
import { countColoredInk, countInk, type InkMap, PRINT_INK } from './inkMap';
import { hasCharacterSize } from './masks';
import { type MeasuredCluster, type ShapeFeatures } from './shapeFeatures';

const MIN_PRINT_TO_COLOR_RATIO = 0.5;
const MIN_HANDWRITING_COVERAGE = 0.08;
const MIN_DIAGRAM_SIZE = 50;
const MAX_WORD_GAP_TO_HEIGHT_RATIO = 3;

const MIN_TYPESET_FEATURES = { axisAlignment: 0.08, baselineRegularity: 0.68, density: 0.33 };
/** Boxes, pictures and printed formulas have no baseline, but are upright and dense. */
const MIN_GRAPHIC_FEATURES = { axisAlignment: 0.27, baselineRegularity: 0, density: 0.41 };

function hasFeatures(cluster: MeasuredCluster, minimum: ShapeFeatures): boolean {
  const { axisAlignment, baselineRegularity, density } = cluster.features;
  return (
    hasCharacterSize(cluster.frame) &&
    axisAlignment >= minimum.axisAlignment &&
    baselineRegularity >= minimum.baselineRegularity &&
    density >= minimum.density
  );
}

function isInLine(frame: Frame, lineFrame: Frame): boolean {
  return (
    getCenterY(frame) > lineFrame.top &&
    getCenterY(frame) < getBottom(lineFrame) &&
    -getHorizontalOverlap(frame, lineFrame) < lineFrame.height * MAX_WORD_GAP_TO_HEIGHT_RATIO
  );
}

function isPrintedLine({ text, frame }: RecognizedLine, inkMap: InkMap): boolean {
  const minPrintCount = countColoredInk(inkMap, frame) * MIN_PRINT_TO_COLOR_RATIO;
  return isHeading(text) || countInk(inkMap, frame, PRINT_INK) >= minPrintCount;
}

/** Returns the frames of the printed lines. A colored number or term inside one is print too. */
export function findPrintedFrames(lines: readonly RecognizedLine[], inkMap: InkMap): Frame[] {
  return lines.filter((line) => isPrintedLine(line, inkMap)).map(({ frame }) => frame);
}

/** Returns the frames of the colored type among `clusters`, which all have the same ink. */
export function findTypesetFrames(clusters: readonly MeasuredCluster[]): Frame[] {
  const typesetFrames = new Set(
    clusters
      .filter((cluster) => hasFeatures(cluster, MIN_TYPESET_FEATURES))
      .map(({ frame }) => frame),
  );
  // The iterator also visits the added frames, so this follows a line from word to word.
  for (const typesetFrame of typesetFrames) {
    for (const { frame } of clusters) {
      if (isInLine(frame, typesetFrame)) typesetFrames.add(frame);
    }
  }
  return [...typesetFrames];
}

/** Returns whether `frame` is where a title or a problem number is, and an answer is not. */
function isBeforePrint(frame: Frame, printedFrames: readonly Frame[]): boolean {
  const isAboveAllLines =
    printedFrames.length > 0 && printedFrames.every(({ top }) => getCenterY(frame) < top);
  return (
    isAboveAllLines || printedFrames.some((line) => frame.left < line.left && isInLine(frame, line))
  );
}

/** Returns whether `cluster` is a long stroke or a hollow shape, as in a colored diagram. */
function isLineDrawing({ points, frame }: Cluster): boolean {
  if (points.length < getArea(frame) * MIN_HANDWRITING_COVERAGE) return true;
  if (Math.min(frame.width, frame.height) < MIN_DIAGRAM_SIZE) return false;
  const [centerX, centerY] = [getCenterX(frame), getCenterY(frame)];
  return !points.some(
    ({ x, y }) =>
      Math.abs(x - centerX) < frame.width / 4 && Math.abs(y - centerY) < frame.height / 4,
  );
}

export function isLikelyHandwriting(
  cluster: MeasuredCluster,
  printedFrames: readonly Frame[],
): boolean {
  return (
    !isLineDrawing(cluster) &&
    !isBeforePrint(cluster.frame, printedFrames) &&
    !hasFeatures(cluster, MIN_GRAPHIC_FEATURES)
  );
}
