import { parseISO } from 'date-fns/parseISO';

import { ERROR_TYPE_NAMES, STATUS_NAMES } from '../../../domain/mistake';
import { formatCount, formatFullDate } from '../../../lib/format';
import type { Entry } from './entries';
import type { ExportJob } from './exportJob';

export const UNSYNCED_PHOTO_TEXT = 'This photo hasn’t synced yet.';

/** Stands in for a problem or an answer that has only a photo, when images are excluded. */
export const EXCLUDED_PHOTO_TEXT = 'Photo not included.';

/** Returns "3 mistakes · Mar 9, 2026". */
export function describeDocument({ mistakeIds, today }: ExportJob, noun: string): string {
  return `${formatCount(mistakeIds.length, noun)} · ${formatFullDate(parseISO(today))}`;
}

/** Returns "Error type: Concept · Tags: Midterm, Quadratics". */
export function describeClassification({ errorType, tags }: Entry): string {
  const parts = [`Error type: ${ERROR_TYPE_NAMES[errorType]}`];
  if (tags.length > 0) parts.push(`Tags: ${tags.map(({ name }) => name).join(', ')}`);
  return parts.join(' · ');
}

/** Returns "Added Mar 9, 2026 · Learning · 2 reviews · Next review Mar 14, 2026". */
export function describeSchedule({ createdAt, schedule }: Entry): string {
  const parts = [`Added ${formatFullDate(createdAt)}`, STATUS_NAMES[schedule.status]];
  if (schedule.repetitions > 0) parts.push(formatCount(schedule.repetitions, 'review'));
  if (schedule.lapses > 0) parts.push(`Forgot ${formatCount(schedule.lapses, 'time')}`);
  if (!schedule.isMarkedMastered) {
    parts.push(`Next review ${formatFullDate(parseISO(schedule.dueAt))}`);
  }
  return parts.join(' · ');
}
