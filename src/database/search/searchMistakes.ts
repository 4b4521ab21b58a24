import type { MistakeSummary } from '../../domain/mistake';
import type { Reader } from '../database';
import { listMistakes, type MistakePageRequest } from '../mistakes/mistakeList';
import { correctSearchQuery } from './typoCorrection';

export type MistakePage = {
  /** The request that produced `rows`. Its search query differs after a typo correction. */
  request: MistakePageRequest;
  rows: MistakeSummary[];
  isCorrected: boolean;
};

/** Lists one page. When a search finds nothing, tries again with its typos corrected. */
export async function searchMistakes(
  reader: Reader,
  request: MistakePageRequest,
): Promise<MistakePage> {
  const page = { request, rows: await listMistakes(reader, request), isCorrected: false };
  if (page.rows.length > 0 || request.after || !request.filter.searchQuery) return page;

  const searchQuery = await correctSearchQuery(reader, request.filter.searchQuery);
  if (searchQuery === null) return page;

  const correctedRequest = { ...request, filter: { ...request.filter, searchQuery } };
  const rows = await listMistakes(reader, correctedRequest);
  return rows.length > 0 ? { request: correctedRequest, rows, isCorrected: true } : page;
}
