export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** A rectangle whose origin is the top left corner of an image. */
export type Frame = { left: number; top: number; width: number; height: number };

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Converts a frame in fractions (0 to 1) of `size` to the unit of `size`. */
export function denormalizeFrame(frame: Frame, size: Size): Frame {
  return {
    left: frame.left * size.width,
    top: frame.top * size.height,
    width: frame.width * size.width,
    height: frame.height * size.height,
  };
}

/** Converts a frame in the unit of `size` to fractions (0 to 1) of `size`. */
export function normalizeFrame(frame: Frame, size: Size): Frame {
  return denormalizeFrame(frame, { width: 1 / size.width, height: 1 / size.height });
}

export function getRight(frame: Frame): number {
  return frame.left + frame.width;
}

export function getBottom(frame: Frame): number {
  return frame.top + frame.height;
}

export function getCenterX(frame: Frame): number {
  return frame.left + frame.width / 2;
}

export function getCenterY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

export function getArea(size: Size): number {
  return size.width * size.height;
}

/** Returns the length that two frames share on the x axis. A negative value is their gap. */
export function getHorizontalOverlap(first: Frame, second: Frame): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.left, second.left);
}

/** Returns the length that two frames share on the y axis. A negative value is their gap. */
export function getVerticalOverlap(first: Frame, second: Frame): number {
  return Math.min(getBottom(first), getBottom(second)) - Math.max(first.top, second.top);
}

/** Returns the frame that two frames share. Its area is 0 when they are separate. */
export function intersectFrames(first: Frame, second: Frame): Frame {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    width: Math.max(0, getHorizontalOverlap(first, second)),
    height: Math.max(0, getVerticalOverlap(first, second)),
  };
}

/** Returns the smallest frame that contains all of `frames`, which must not be empty. */
export function getBoundingFrame(frames: readonly Frame[]): Frame {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map(getRight));
  const bottom = Math.max(...frames.map(getBottom));
  return { left, top, width: right - left, height: bottom - top };
}

/** Moves each edge of `frame` outward by `padding`. */
export function padFrame(frame: Frame, padding: number): Frame {
  return {
    left: frame.left - padding,
    top: frame.top - padding,
    width: frame.width + 2 * padding,
    height: frame.height + 2 * padding,
  };
}

/** Returns the part of `frame` that lies inside an image of `size`. */
export function clipFrame(frame: Frame, size: Size): Frame {
  return intersectFrames(frame, { left: 0, top: 0, width: size.width, height: size.height });
}
