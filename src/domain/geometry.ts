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
