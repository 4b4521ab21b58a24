import type { LocalDate } from '../../../domain/dates';
import type { ExportRequest } from './exportRequest';

/** Characters that a file system reserves, or that are not valid in a file URI. */
const UNSAFE_CHARACTERS = /[\0-\x1f\x7f/\\:*?"<>|%#^`[\]{}]+/g;

/** Returns the file name without its extension, such as `Errata Math-Stats 2026-03-09`. */
export function buildBaseName(
  { title, format, layout }: Pick<ExportRequest, 'title' | 'format' | 'layout'>,
  date: LocalDate,
): string {
  const suffix = format === 'pdf' && layout === 'practiceSheet' ? ' practice sheet' : '';
  return `Errata ${title.replace(UNSAFE_CHARACTERS, '-')}${suffix} ${date}`;
}
