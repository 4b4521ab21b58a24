import { keepPreviousData } from '@tanstack/react-query';

import { countMistakes } from '../../database/mistakes/mistakeList';
import type { MistakeFilter } from '../../domain/mistake';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Returns undefined at first, and the previous count while that of a new `filter` loads. */
export function useMistakeCount(filter: MistakeFilter): number | undefined {
  return useDatabaseQuery(['mistakeCount', filter], (reader) => countMistakes(reader, filter), {
    placeholderData: keepPreviousData,
  }).data;
}
