import type { UseQueryResult } from '@tanstack/react-query';

import { hasMistakes } from '../../database/mistakes/mistakeList';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export function useHasMistakes(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasMistakes'], hasMistakes);
}
