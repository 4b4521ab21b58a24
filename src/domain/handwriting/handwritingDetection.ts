import type { RecognizedLine } from '../capture/recognizedText';
import type { Frame } from '../geometry';
import { findClusters } from './clusters';
import { BLUE_INK, createInkMap, markAsPrint, type Pixels, RED_INK } from './inkMap';
import { fitMasks, hasEnoughInk, mergeMasks, padMask } from './masks';
import { erasePrintNoise } from './noise';
import { findPrintedFrames, findTypesetFrames, isLikelyHandwriting } from './printDetection';
import { measureCluster } from './shapeFeatures';

export type { Pixels };

/**
 * The long edge, in pixels, that the thresholds of `detectHandwritingRegions` assume. Downscale
 * with smoothing: nearest-neighbor sampling makes pen strokes look like type.
 */
export const HANDWRITING_DETECTION_LONG_EDGE = 800;

/**
 * Returns masks for the blue and red handwriting in `pixels`, from top to bottom. `lines` and the
 * result are in the coordinates of `pixels`. Handwriting within a printed line is not masked.
 */
export function detectHandwritingRegions(
  pixels: Pixels,
  lines: readonly RecognizedLine[],
): Frame[] {
  const inkMap = createInkMap(pixels);
  const printedFrames = findPrintedFrames(lines, inkMap);
  const clustersByInk = [BLUE_INK, RED_INK].map((ink) =>
    findClusters(inkMap, ink).map((cluster) => measureCluster(cluster, inkMap, pixels)),
  );
  const typesetFrames = clustersByInk.flatMap(findTypesetFrames);
  const handwritingClusters = clustersByInk
    .flat()
    .filter((cluster) => !typesetFrames.includes(cluster.frame))
    .filter((cluster) => isLikelyHandwriting(cluster, printedFrames));

  for (const { frame } of handwritingClusters) erasePrintNoise(inkMap, frame);
  for (const frame of [...printedFrames, ...typesetFrames]) markAsPrint(inkMap, frame);

  const masks = handwritingClusters.flatMap((cluster) => fitMasks(cluster, inkMap));
  return mergeMasks(masks, inkMap)
    .filter((mask) => hasEnoughInk(mask, inkMap))
    .map((mask) => padMask(mask, inkMap))
    .sort((first, second) => first.top - second.top);
}
