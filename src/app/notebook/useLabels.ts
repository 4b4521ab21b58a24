import { listLabels } from '../../database/labels/labelQueries';
import type { Label, LabelKind } from '../../domain/labels';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

const NO_LABELS: Label[] = [];

/** Returns an empty list while loading. */
export function useLabels(kind: LabelKind): Label[] {
  return useDatabaseQuery(['labels', kind], (reader) => listLabels(reader, kind)).data ?? NO_LABELS;
}
