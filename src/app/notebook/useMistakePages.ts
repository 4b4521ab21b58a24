import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { MISTAKE_PAGE_SIZE, type MistakePageRequest } from '../../database/mistakes/mistakeList';
import { type MistakePage, searchMistakes } from '../../database/search/searchMistakes';
import type { MistakeFilter, MistakeSort, MistakeSummary } from '../../domain/mistake';
import { useDatabase } from '../data/databaseContext';
import { DATABASE_QUERY_KEY } from '../data/queryClient';

export type LoadedMistakes = {
  rows: MistakeSummary[];
  /** The filter that `rows` match. */
  filter: MistakeFilter;
  /** True when a typo in the search query was corrected in `filter`. */
  isCorrected: boolean;
};

export function useMistakePages(
  filter: MistakeFilter,
  sort: MistakeSort,
): UseInfiniteQueryResult<LoadedMistakes> {
  const database = useDatabase();
  const firstRequest: MistakePageRequest = { filter, sort };

  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, 'mistakePages', firstRequest],
    queryFn: ({ pageParam }) => searchMistakes(database, pageParam),
    initialPageParam: firstRequest,
    getNextPageParam: ({ request, rows }) =>
      rows.length === MISTAKE_PAGE_SIZE ? { ...request, after: rows.at(-1) } : undefined,
    select: mergePages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

function mergePages({ pages }: InfiniteData<MistakePage, MistakePageRequest>): LoadedMistakes {
  return {
    rows: pages.flatMap((page) => page.rows),
    filter: pages[0]?.request.filter ?? {},
    isCorrected: pages.some((page) => page.isCorrected),
  };
}
