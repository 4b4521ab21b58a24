import { clipFrame, type Frame, padFrame } from '../geometry';
import { findInkIndices, getRows, type InkMap, NO_INK, PRINT_INK } from './inkMap';

const NEIGHBORHOOD_RADIUS = 3;
const MAX_SPECK_PIXEL_COUNT = 2;

function isNoise({ inks, width }: InkMap, centerX: number, centerY: number): boolean {
  let printCount = 0;
  let coloredCount = 0;
  for (let y = centerY - NEIGHBORHOOD_RADIUS; y <= centerY + NEIGHBORHOOD_RADIUS; y++) {
    for (let x = centerX - NEIGHBORHOOD_RADIUS; x <= centerX + NEIGHBORHOOD_RADIUS; x++) {
      const ink = inks[y * width + x] ?? NO_INK;
      if (ink === PRINT_INK) printCount++;
      else if (ink !== NO_INK) coloredCount++;
    }
  }
  return printCount <= Math.max(MAX_SPECK_PIXEL_COUNT, coloredCount);
}

/**
 * Erases the print pixels around `frame` that are specks or lie within a colored stroke. JPEG
 * stores color at a lower resolution, which leaves parts of a thin stroke gray.
 */
export function erasePrintNoise(inkMap: InkMap, frame: Frame): void {
  const area = clipFrame(padFrame(frame, NEIGHBORHOOD_RADIUS), inkMap);
  const rows = getRows(inkMap, area).map((row, y) => ({
    row,
    noiseIndices: findInkIndices(row, PRINT_INK).filter((x) =>
      isNoise(inkMap, area.left + x, area.top + y),
    ),
  }));
  for (const { row, noiseIndices } of rows) {
    for (const index of noiseIndices) row[index] = NO_INK;
  }
}
