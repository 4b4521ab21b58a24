import type { ReactElement } from 'react';

import { useToday } from '../../app/core/todayContext';
import Flashcard from '../../components/flashcard/Flashcard';
import SessionLayout from '../../components/flashcard/SessionLayout';
import QueryContent from '../../components/states/QueryContent';
import type { ScreenProps } from '../../navigation/routes';
import RatingButtons from './components/RatingButtons';
import ReviewSummary from './components/ReviewSummary';
import { useReviewSession } from './hooks/useReviewSession';

export default function ReviewSessionScreen({ route }: ScreenProps<'ReviewSession'>): ReactElement {
  const today = useToday();
  const { headQuery, savedRatings, rateCard, undoLastRating } = useReviewSession(
    route.params?.subjectId,
  );

  return (
    <SessionLayout
      answeredCount={savedRatings.length}
      totalCount={savedRatings.length + (headQuery.data?.dueCount ?? 0)}
      onUndo={undoLastRating}
    >
      <QueryContent query={headQuery}>
        {({ mistake }) =>
          mistake ? (
            <Flashcard key={`${mistake.id}:${mistake.schedule.repetitions}`} snapshot={mistake}>
              <RatingButtons mistake={mistake} onRate={rateCard} />
            </Flashcard>
          ) : (
            <ReviewSummary key={today} savedRatings={savedRatings} />
          )
        }
      </QueryContent>
    </SessionLayout>
  );
}
