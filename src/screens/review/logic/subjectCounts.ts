import type { CountedLabel } from '../../../database/labels/labelQueries';

const MAX_NAMED_SUBJECTS = 2;

type SubjectCount = Pick<CountedLabel, 'name' | 'mistakeCount'>;

export function sumMistakeCounts(subjects: SubjectCount[]): number {
  return subjects.reduce((total, { mistakeCount }) => total + mistakeCount, 0);
}

/** Returns "7 Math · 3 Physics · 2 more", where every number counts mistakes. */
export function describeSubjectCounts(subjects: SubjectCount[]): string {
  const parts = subjects
    .slice(0, MAX_NAMED_SUBJECTS)
    .map(({ name, mistakeCount }) => `${mistakeCount} ${name}`);
  const remainingCount = sumMistakeCounts(subjects.slice(MAX_NAMED_SUBJECTS));
  if (remainingCount > 0) parts.push(`${remainingCount} more`);
  return parts.join(' · ');
}
