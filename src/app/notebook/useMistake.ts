import type { UseQueryResult } from '@tanstack/react-query';

import { getMistake } from '../../database/mistakes/mistakeDetails';
import type { Mistake } from '../../domain/mistake';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export function useMistake(mistakeId: string): UseQueryResult<Mistake | null> {
  return useDatabaseQuery(['mistake', mistakeId], (reader) => getMistake(reader, mistakeId));
}
