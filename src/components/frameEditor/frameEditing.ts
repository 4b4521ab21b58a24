import { FULL_FRAME } from '../../domain/capture/capture';
import {
  type Frame,
  getArea,
  getBottom,
  getRight,
  intersectFrames,
  type Point,
  type Size,
} from '../../domain/geometry';

// Frames, points and offsets are in fractions (0 to 1) of the photo. Constants are in screen points.

/** `index` is the number of existing frames when the frame is new. */
export type FrameChange = { index: number; frame: Frame };

export type FrameLayout = { frames: Frame[]; activeIndex: number | null; displaySize: Size };

/** A frame's extent on one axis. */
type Span = { start: number; end: number };
type Edge = keyof Span | null;

const EDGE_TOLERANCE = 22;
const MIN_FRAME_LENGTH = 16;
const STEP_LENGTH = 12;

/** Resizes the frame whose edge is at `origin`, moves the frame under it, or else draws a frame. */
export function applyDrag(layout: FrameLayout, origin: Point, offset: Point): FrameChange {
  const { frames, displaySize } = layout;
  const minLengths = toFractions(MIN_FRAME_LENGTH, displaySize);
  const drawing = { index: frames.length, frame: drawFrame(origin, offset, minLengths) };
  const index = findFrameIndex(layout, origin);
  const frame = frames[index];
  if (!frame) return drawing;

  const spans = toSpans(frame);
  const tolerance = toFractions(EDGE_TOLERANCE, displaySize);
  const xEdge = findEdge(spans.x, origin.x, tolerance.x);
  const yEdge = findEdge(spans.y, origin.y, tolerance.y);
  if (xEdge || yEdge) {
    return {
      index,
      frame: toFrame(
        moveEdge(spans.x, xEdge, offset.x, minLengths.x),
        moveEdge(spans.y, yEdge, offset.y, minLengths.y),
      ),
    };
  }
  // A frame that fills the photo has nowhere to move.
  return getArea(frame) === 1 ? drawing : { index, frame: moveFrame(frame, offset) };
}

/** Each coordinate of `direction` is -1, 0 or 1. */
export function moveFrameByStep(frame: Frame, direction: Point, displaySize: Size): Frame {
  const step = toFractions(STEP_LENGTH, displaySize);
  return moveFrame(frame, { x: direction.x * step.x, y: direction.y * step.y });
}

/** Moves the right and bottom edges. Each coordinate of `direction` is -1, 0 or 1. */
export function resizeFrameByStep(frame: Frame, direction: Point, displaySize: Size): Frame {
  const step = toFractions(STEP_LENGTH, displaySize);
  const minLengths = toFractions(MIN_FRAME_LENGTH, displaySize);
  const spans = toSpans(frame);
  return toFrame(
    moveEdge(spans.x, 'end', direction.x * step.x, minLengths.x),
    moveEdge(spans.y, 'end', direction.y * step.y, minLengths.y),
  );
}

/** The active frame takes precedence, and its handles reach beyond it. Returns -1 for no frame. */
function findFrameIndex({ frames, activeIndex, displaySize }: FrameLayout, point: Point): number {
  const tolerance = toFractions(EDGE_TOLERANCE, displaySize);
  const matchIndex = frames.findIndex(
    (frame, index) => index === activeIndex && containsPoint(frame, point, tolerance),
  );
  return matchIndex === -1 ? frames.findIndex((frame) => containsPoint(frame, point)) : matchIndex;
}

function containsPoint(frame: Frame, { x, y }: Point, margin: Point = { x: 0, y: 0 }): boolean {
  return (
    x >= frame.left - margin.x &&
    x <= getRight(frame) + margin.x &&
    y >= frame.top - margin.y &&
    y <= getBottom(frame) + margin.y
  );
}

function findEdge({ start, end }: Span, position: number, tolerance: number): Edge {
  // The middle half of a small frame stays available for moving it.
  const innerTolerance = Math.min(tolerance, (end - start) / 4);
  if (position <= start + innerTolerance) return 'start';
  return position >= end - innerTolerance ? 'end' : null;
}

function moveEdge({ start, end }: Span, edge: Edge, offset: number, minLength: number): Span {
  return {
    start: edge === 'start' ? Math.max(0, Math.min(start + offset, end - minLength)) : start,
    end: edge === 'end' ? Math.min(1, Math.max(end + offset, start + minLength)) : end,
  };
}

function moveFrame(frame: Frame, offset: Point): Frame {
  return keepInsidePhoto({ ...frame, left: frame.left + offset.x, top: frame.top + offset.y });
}

function drawFrame(origin: Point, offset: Point, minLengths: Point): Frame {
  const { left, top, width, height } = intersectFrames(FULL_FRAME, {
    left: origin.x + Math.min(0, offset.x),
    top: origin.y + Math.min(0, offset.y),
    width: Math.abs(offset.x),
    height: Math.abs(offset.y),
  });
  return keepInsidePhoto({
    left,
    top,
    width: Math.max(width, minLengths.x),
    height: Math.max(height, minLengths.y),
  });
}

function keepInsidePhoto({ left, top, width, height }: Frame): Frame {
  return {
    left: Math.max(0, Math.min(left, 1 - width)),
    top: Math.max(0, Math.min(top, 1 - height)),
    width,
    height,
  };
}

function toFractions(length: number, { width, height }: Size): Point {
  return { x: Math.min(1, length / width), y: Math.min(1, length / height) };
}

function toSpans(frame: Frame): { x: Span; y: Span } {
  return {
    x: { start: frame.left, end: getRight(frame) },
    y: { start: frame.top, end: getBottom(frame) },
  };
}

function toFrame(x: Span, y: Span): Frame {
  return { left: x.start, top: y.start, width: x.end - x.start, height: y.end - y.start };
}
