import type { RecognizedLine } from './capture/recognizedText';
import { clipFrame, type Frame, getArea, type Size } from './geometry';
import { findColumns } from './pageLayout/columns';
import { addMissingLabels } from './pageLayout/missingLabels';
import { createPage } from './pageLayout/page';
import { getColumnRegions } from './pageLayout/regions';

/**
 * Returns one pixel frame per numbered problem, in reading order, or none when `lines` has no
 * problem numbers. A frame spans its column and includes the working under the problem.
 */
export function detectProblemRegions(lines: readonly RecognizedLine[], imageSize: Size): Frame[] {
  const page = createPage(lines, imageSize);
  const columns = findColumns(page).map((column) => addMissingLabels(column, page));
  return columns
    .flatMap((column) => getColumnRegions(column, columns, page))
    .map((region) => clipFrame(region, imageSize))
    .filter((region) => getArea(region) > 0);
}
