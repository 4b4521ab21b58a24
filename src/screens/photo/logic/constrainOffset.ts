/**
 * Limits the offset, on one axis, of a view of `boundsLength` with a photo at its center. A photo
 * that fits stays centered, and a larger one leaves no gap at either edge.
 */
export function constrainOffset(
  offset: number,
  scale: number,
  photoLength: number,
  boundsLength: number,
): number {
  'worklet';
  const centeredOffset = (boundsLength - boundsLength * scale) / 2;
  const maxDistance = Math.max(photoLength * scale - boundsLength, 0) / 2;
  return Math.min(Math.max(offset, centeredOffset - maxDistance), centeredOffset + maxDistance);
}
