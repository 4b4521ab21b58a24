import type { Viewport } from '../../../components/gestures/usePanZoom';
import {
  getArea,
  getRight,
  intersectFrames,
  padFrame,
  type Point,
  type Size,
} from '../../../domain/geometry';
import { spacing } from '../../../styles/theme';
import type { GraphLayout } from './graphLayout';
import { getLabelFrame, type GraphNode } from './nodeShape';

/** Below this scale the labels are too small to read, and the overview labels replace them. */
export const MIN_DETAIL_SCALE = 0.66;

/** The share of the canvas's height that the selected node's panel covers. */
export const PANEL_HEIGHT_FRACTION = 0.44;

const MAX_FIT_SCALE = 1.3;
const MAX_OVERVIEW_LABEL_COUNT = 12;

/** Returns the viewport at `scale` that shows `contentPoint` at the center of `bounds`. */
export function centerViewport(contentPoint: Point, bounds: Size, scale: number): Viewport {
  return {
    x: bounds.width / 2 - contentPoint.x * scale,
    y: bounds.height / 2 - contentPoint.y * scale,
    scale,
  };
}

export function fitViewport(content: Size, bounds: Size): Viewport {
  const scale = Math.min(
    (bounds.width - 2 * spacing.sm) / content.width,
    (bounds.height - 2 * spacing.xl) / content.height,
    MAX_FIT_SCALE,
  );
  return centerViewport({ x: content.width / 2, y: content.height / 2 }, bounds, scale);
}

/** Limits the offset on one axis, so that the content always reaches the middle half of the view. */
export function constrainGraphOffset(
  offset: number,
  contentLength: number,
  boundsLength: number,
): number {
  'worklet';
  return Math.min(Math.max(offset, boundsLength * 0.25 - contentLength), boundsLength * 0.75);
}

/** Selects, in the order of `nodes`, those whose full-size labels stay apart and inside the graph at `scale`. */
export function selectOverviewNodes(
  { nodes, size }: Pick<GraphLayout, 'nodes' | 'size'>,
  scale: number,
): GraphNode[] {
  const selectedNodes: GraphNode[] = [];
  for (const node of nodes) {
    const frame = getLabelFrame(node, scale);
    const isInside = frame.left >= 0 && getRight(frame) <= size.width * scale;
    const hasOverlap = selectedNodes.some(
      (other) =>
        getArea(intersectFrames(padFrame(frame, spacing.sm), getLabelFrame(other, scale))) > 0,
    );
    if (isInside && !hasOverlap) selectedNodes.push(node);
    if (selectedNodes.length === MAX_OVERVIEW_LABEL_COUNT) break;
  }
  return selectedNodes;
}
