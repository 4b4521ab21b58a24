import { countDaysBetween, type LocalDate } from '../../domain/dates';
import type { MistakeSummary } from '../../domain/mistake';
import { formatCount } from '../../lib/format';
import type { Tone } from '../../styles/theme';

export function describeDueStatus(
  schedule: MistakeSummary['schedule'],
  today: LocalDate,
): { label: string; tone: Tone } {
  const dayCount = countDaysBetween(today, schedule.dueAt);

  // A mistake that is mastered by its interval still becomes due.
  if (schedule.isMarkedMastered || (schedule.status === 'mastered' && dayCount > 0)) {
    return { label: 'Mastered', tone: 'positive' };
  }
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} late`, tone: 'negative' };
  if (dayCount === 0) return { label: 'Due today', tone: 'accent' };
  return { label: dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`, tone: 'neutral' };
}
