import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../../app/core/todayContext';
import { useMistakePages } from '../../../app/notebook/useMistakePages';
import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips, { NO_FILTER_CHOICE } from '../../../components/controls/ChoiceChips';
import MistakeList from '../../../components/mistake/MistakeList';
import MistakeRow from '../../../components/mistake/MistakeRow';
import QueryContent from '../../../components/states/QueryContent';
import Text from '../../../components/Text';
import type { ReviewOverview } from '../../../database/reviews/reviewOverview';
import type { MistakeSummary } from '../../../domain/mistake';
import { spacing } from '../../../styles/theme';
import DueCard from './DueCard';
import ForecastCard from './ForecastCard';
import NothingDue from './NothingDue';
import StreakCard from './StreakCard';

/** Today's queue, under the cards that summarize it. */
export default function ReviewDashboard({ overview }: { overview: ReviewOverview }): ReactElement {
  const { dueSubjects, earliestDueDate, forecast, reviewDates } = overview;
  const hasDueMistakes = dueSubjects.length > 0;
  const canNarrow = dueSubjects.length > 1;

  const [selectedId, setSelectedId] = useState<string>();
  const subject = canNarrow ? dueSubjects.find(({ id }) => id === selectedId) : undefined;
  // Without this reset, a finished subject would narrow the queue again when it is next due.
  if (selectedId !== undefined && !subject) setSelectedId(undefined);

  const pages = useMistakePages({ dueOn: useToday(), subjectId: subject?.id }, 'nextReview');
  const listRef = useRef<FlashListRef<MistakeSummary>>(null);
  useScrollToTop(listRef);

  const header = (
    <View style={styles.header}>
      {canNarrow && (
        <View style={styles.chips}>
          <ChipRow>
            <ChoiceChips<string | undefined>
              choices={[NO_FILTER_CHOICE, ...dueSubjects]}
              selectedId={subject?.id}
              onSelect={setSelectedId}
            />
          </ChipRow>
        </View>
      )}
      {hasDueMistakes ? (
        <DueCard dueSubjects={dueSubjects} selectedSubject={subject} />
      ) : (
        <NothingDue nextDueDate={earliestDueDate} />
      )}
      <StreakCard reviewDates={reviewDates} />
      <ForecastCard forecast={forecast} />
      {hasDueMistakes && (
        <Text role="heading" variant="caption" color="secondaryLabel">
          {subject ? `Today’s queue · ${subject.name}` : 'Today’s queue'}
        </Text>
      )}
    </View>
  );

  return (
    <MistakeList
      ref={listRef}
      pages={pages}
      renderItem={renderQueueRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryContent query={pages}>{() => null}</QueryContent>}
    />
  );
}

/** A thumbnail has no masks, so it would show the answer just before the review. */
function renderQueueRow({ item }: { item: MistakeSummary }): ReactElement {
  return <MistakeRow mistake={item} hidesPhoto />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  chips: { marginVertical: -spacing.xs },
});
