import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LoadedMistakes } from '../../app/notebook/useMistakePages';
import type { MistakeSummary } from '../../domain/mistake';
import { sizes, spacing } from '../../styles/theme';
import MistakeRow from './MistakeRow';

type MistakeListProps = Partial<
  Pick<FlashListProps<MistakeSummary>, 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'>
> & {
  /** The result of `useMistakePages`. */
  pages: UseInfiniteQueryResult<LoadedMistakes>;
  ref?: Ref<FlashListRef<MistakeSummary>>;
};

/** A virtualized list that loads the next page before its end is reached. */
export default function MistakeList({
  pages,
  renderItem = renderRow,
  ...props
}: MistakeListProps): ReactElement {
  async function handleEndReached(): Promise<void> {
    if (!pages.hasNextPage) return;
    // Appending a page marks the earlier ones as fresh, so stale pages are read again first.
    if (pages.isStale) await pages.refetch({ cancelRefetch: false });
    await pages.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={pages.data?.rows}
      renderItem={renderItem}
      keyExtractor={getMistakeId}
      ItemSeparatorComponent={RowSeparator}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      // By default, a row added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

function renderRow({ item }: { item: MistakeSummary }): ReactElement {
  return <MistakeRow mistake={item} />;
}

function getMistakeId(mistake: MistakeSummary): string {
  return mistake.id;
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    // Lets an empty state fill the list.
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: sizes.floatingButtonClearance,
  },
  separator: { height: 10 },
});
