import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { getReviewOverview, type ReviewOverview } from '../../database/reviews/reviewOverview';
import { useToday } from '../core/todayContext';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export function useReviewOverview(): UseQueryResult<ReviewOverview> {
  const today = useToday();
  return useDatabaseQuery(['reviewOverview', today], (reader) => getReviewOverview(reader, today), {
    placeholderData: keepPreviousData,
  });
}
