import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { useDeleteMistake } from '../../../app/notebook/useDeleteMistake';
import { useMistakePages } from '../../../app/notebook/useMistakePages';
import Button from '../../../components/controls/Button';
import MistakeList from '../../../components/mistake/MistakeList';
import EmptyState from '../../../components/states/EmptyState';
import QueryContent from '../../../components/states/QueryContent';
import type { MistakeFilter, MistakeSort, MistakeSummary } from '../../../domain/mistake';
import ResultsHeader from './ResultsHeader';
import SwipeableMistakeRow from './SwipeableMistakeRow';

type MistakeResultsProps = { filter: MistakeFilter; onClearFilter(): void };

function MistakeResults({ filter, onClearFilter }: MistakeResultsProps): ReactElement {
  const [sort, setSort] = useState<MistakeSort>('newest');
  const pages = useMistakePages(filter, sort);
  const deleteMistake = useDeleteMistake();
  const listRef = useRef<FlashListRef<MistakeSummary>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter, sort]);

  const renderRow = useCallback(
    ({ item }: { item: MistakeSummary }) => (
      <SwipeableMistakeRow mistake={item} onDelete={deleteMistake} />
    ),
    [deleteMistake],
  );

  return (
    <QueryContent query={pages}>
      {(results) => (
        <>
          <ResultsHeader
            filter={results.filter}
            isCorrected={results.isCorrected}
            sort={sort}
            onSortChange={setSort}
          />
          <MistakeList
            ref={listRef}
            pages={pages}
            renderItem={renderRow}
            ListEmptyComponent={
              <EmptyState message="No matches" mascotSize={120}>
                <Button label="Show all mistakes" variant="secondary" onPress={onClearFilter} />
              </EmptyState>
            }
          />
        </>
      )}
    </QueryContent>
  );
}

export default memo(MistakeResults);
