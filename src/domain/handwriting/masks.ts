import {
  clipFrame,
  type Frame,
  getArea,
  getBoundingFrame,
  getHorizontalOverlap,
  getVerticalOverlap,
} from '../geometry';
import { type Cluster, getGroupFrames } from './clusters';
import { countColoredInk, getRows, type InkMap, PRINT_INK } from './inkMap';

/** Lengths are in pixels of the downscaled image. */
const MIN_MASK_HEIGHT = 7;
const MIN_MASK_WIDTH = 5;
const MIN_MASK_INK_COUNT = 50;
const MASK_PADDING = 5;
const MAX_MERGE_GAP_X = 100;
const MAX_MERGE_GAP_Y = 30;
const MAX_MERGED_AREA_RATIO = 2;
const MIN_COVERED_POINT_RATIO = 0.7;

const EDGE_EXTENSIONS: ((frame: Frame) => Frame)[] = [
  (frame) => ({ ...frame, top: frame.top - 1, height: frame.height + 1 }),
  (frame) => ({ ...frame, height: frame.height + 1 }),
  (frame) => ({ ...frame, left: frame.left - 1, width: frame.width + 1 }),
  (frame) => ({ ...frame, width: frame.width + 1 }),
];

function containsPrint(frame: Frame, inkMap: InkMap): boolean {
  return getRows(inkMap, frame).some((row) => row.includes(PRINT_INK));
}

/** Returns whether `frame` can hold a character, unlike a speck or a piece of a rule. */
export function hasCharacterSize({ width, height }: Frame): boolean {
  return width >= MIN_MASK_WIDTH && height >= MIN_MASK_HEIGHT;
}

/** Returns whether `mask` covers enough ink to be an answer, unlike a fragment of a tick. */
export function hasEnoughInk(mask: Frame, inkMap: InkMap): boolean {
  return hasCharacterSize(mask) && countColoredInk(inkMap, mask) >= MIN_MASK_INK_COUNT;
}

/**
 * Returns frames that cover `cluster` and no print, by cutting it into horizontal bands. Returns
 * none when much of the cluster would stay visible, as with a tick across a printed line.
 */
export function fitMasks({ points, frame }: Cluster, inkMap: InkMap): Frame[] {
  if (!containsPrint(frame, inkMap)) return [frame];
  const bands: Frame[] = [];
  for (const rowFrame of getGroupFrames(points, ({ y }) => y)) {
    const extendedBand = getBoundingFrame([...bands.slice(-1), rowFrame]);
    if (!containsPrint(extendedBand, inkMap)) bands.splice(-1, 1, extendedBand);
    else if (!containsPrint(rowFrame, inkMap)) bands.push(rowFrame);
  }
  const masks = bands.filter(hasCharacterSize);
  const coveredPoints = points.filter(({ y }) =>
    masks.some(({ top, height }) => y >= top && y < top + height),
  );
  return coveredPoints.length >= points.length * MIN_COVERED_POINT_RATIO ? masks : [];
}

function canMerge(first: Frame, second: Frame, inkMap: InkMap): boolean {
  if (getVerticalOverlap(first, second) < -MAX_MERGE_GAP_Y) return false;
  if (getHorizontalOverlap(first, second) < -MAX_MERGE_GAP_X) return false;
  const mergedFrame = getBoundingFrame([first, second]);
  return (
    getArea(mergedFrame) <= (getArea(first) + getArea(second)) * MAX_MERGED_AREA_RATIO &&
    !containsPrint(mergedFrame, inkMap)
  );
}

function addMask(masks: readonly Frame[], mask: Frame, inkMap: InkMap): Frame[] {
  const neighbor = masks.find((candidate) => canMerge(candidate, mask, inkMap));
  if (!neighbor) return [...masks, mask];
  const otherMasks = masks.filter((candidate) => candidate !== neighbor);
  return addMask(otherMasks, getBoundingFrame([neighbor, mask]), inkMap);
}

/** Joins nearby masks where the result covers no print and little blank paper. */
export function mergeMasks(masks: readonly Frame[], inkMap: InkMap): Frame[] {
  return masks.reduce<Frame[]>((mergedMasks, mask) => addMask(mergedMasks, mask, inkMap), []);
}

/** Moves each edge of `mask` outward, stopping before print and at the image boundary. */
export function padMask(mask: Frame, inkMap: InkMap): Frame {
  let paddedMask = mask;
  for (let step = 0; step < MASK_PADDING; step++) {
    for (const extendEdge of EDGE_EXTENSIONS) {
      const extendedMask = extendEdge(paddedMask);
      // The second pixel is clearance for the faint outline of a printed character.
      if (!containsPrint(extendEdge(extendedMask), inkMap)) paddedMask = extendedMask;
    }
  }
  return clipFrame(paddedMask, inkMap);
}
