import type { Frame, Point, Size } from '../../../domain/geometry';
import { convertFormulasToPlainText } from '../../../domain/tex/formulaPlainText';
import type { WeakPoint } from '../../../domain/weakness';
import { typography } from '../../../styles/theme';

/** A circle above its label. */
export type NodeShape = { point: WeakPoint; radius: number; label: NodeLabel };

/** `x` and `y` are the center of the circle. */
export type GraphNode = NodeShape & Point;

type NodeLabel = Size & { text: string; lineCount: number };

export const LABEL_PADDING = 4;

const MIN_RADIUS = 17;
const MAX_RADIUS = 38;
/** Keeps a point of two mistakes from getting the largest radius in a small notebook. */
const MIN_COUNT_AT_MAX_RADIUS = 8;

const MAX_TEXT_WIDTH = 120;
const MAX_LINE_COUNT = 3;
const NARROW_CHARACTER_EM = 0.6;
/** Matches "m", "w" and every character outside the Latin script. Each is given a full em. */
const WIDE_CHARACTER_PATTERN = /[mw]|[^ -\u024f]/u;

export function createNodeShape(point: WeakPoint, maxMistakeCount: number): NodeShape {
  const countAtMaxRadius = Math.max(maxMistakeCount, MIN_COUNT_AT_MAX_RADIUS);
  const fraction = (Math.sqrt(point.mistakeCount) - 1) / (Math.sqrt(countAtMaxRadius) - 1);
  return {
    point,
    radius: MIN_RADIUS + fraction * (MAX_RADIUS - MIN_RADIUS),
    label: createNodeLabel(convertFormulasToPlainText(point.name)),
  };
}

/** Estimates the label's size. The view truncates text that exceeds it, so labels cannot overlap. */
function createNodeLabel(text: string): NodeLabel {
  const { fontSize, lineHeight } = typography.caption;
  const widthInEms = [...text].reduce(
    (sum, character) => sum + (WIDE_CHARACTER_PATTERN.test(character) ? 1 : NARROW_CHARACTER_EM),
    0,
  );
  const textWidth = Math.ceil(widthInEms) * fontSize;
  const lineCount = Math.min(Math.ceil(textWidth / MAX_TEXT_WIDTH), MAX_LINE_COUNT);
  return {
    text,
    lineCount,
    width: Math.min(textWidth, MAX_TEXT_WIDTH) + 2 * LABEL_PADDING,
    height: lineCount * lineHeight + LABEL_PADDING,
  };
}

/** Returns the frame around a node's circle and label. */
export function getNodeFrame({ x, y, radius, label }: GraphNode): Frame {
  const width = Math.max(2 * radius, label.width);
  return { left: x - width / 2, top: y - radius, width, height: 2 * radius + label.height };
}

/** Returns the radius of the circle through the node's top and its label's bottom corners. */
export function getEnclosingRadius({ radius, label }: NodeShape): number {
  const height = 2 * radius + label.height;
  return (height ** 2 + (label.width / 2) ** 2) / (2 * height);
}

/** Returns the frame of a label that keeps its size under a circle drawn at `scale`. */
export function getLabelFrame({ x, y, radius, label }: GraphNode, scale = 1): Frame {
  return {
    left: x * scale - label.width / 2,
    top: (y + radius) * scale,
    width: label.width,
    height: label.height,
  };
}
