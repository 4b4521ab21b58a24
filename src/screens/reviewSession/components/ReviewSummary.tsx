import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToday } from '../../../app/core/todayContext';
import { useDatabaseSnapshot } from '../../../app/data/useDatabaseSnapshot';
import { useReviewOverview } from '../../../app/notebook/useReviewOverview';
import Button from '../../../components/controls/Button';
import SessionSummary from '../../../components/flashcard/SessionSummary';
import { REVIEW_EVENT_APPEARANCE } from '../../../components/mistake/reviewEventAppearance';
import QueryContent from '../../../components/states/QueryContent';
import { getDailyProgress } from '../../../database/reviews/reviewOverview';
import type { SavedRating } from '../../../database/reviews/reviewWrites';
import { RATINGS } from '../../../domain/scheduling';
import type { ScreenProps } from '../../../navigation/routes';
import ProgressRows from './ProgressRows';

export default function ReviewSummary({
  savedRatings,
}: {
  savedRatings: SavedRating[];
}): ReactElement {
  const navigation = useNavigation<ScreenProps<'ReviewSession'>['navigation']>();
  const today = useToday();
  const progressQuery = useDatabaseSnapshot((reader) => getDailyProgress(reader, today));
  // Prefetches the Review tab, which would otherwise reappear with the counts from before the review.
  useReviewOverview();

  const answerCounts = RATINGS.map((rating) => ({
    ...REVIEW_EVENT_APPEARANCE[rating],
    count: savedRatings.filter((saved) => saved.rating === rating).length,
  }));
  const forgottenIds = savedRatings
    .filter(({ rating }) => rating === 'forgot')
    .map(({ mistakeId }) => mistakeId);
  const retryButton = forgottenIds.length > 0 && (
    <Button
      label={`Try the ${forgottenIds.length === 1 ? 'one' : forgottenIds.length} you forgot again`}
      variant="secondary"
      onPress={() => navigation.replace('PracticeSession', { mistakeIds: forgottenIds })}
    />
  );

  return (
    <QueryContent query={progressQuery}>
      {(progress) => (
        <SessionSummary
          title={progress.dueTodayCount === 0 ? 'All done for today' : 'Review finished'}
          message={`${savedRatings.length} reviewed. ${describeTomorrow(progress.dueTomorrowCount)}`}
          answerCounts={answerCounts}
          secondaryAction={retryButton}
        >
          <ProgressRows progress={progress} savedRatings={savedRatings} />
        </SessionSummary>
      )}
    </QueryContent>
  );
}

function describeTomorrow(dueCount: number): string {
  if (dueCount === 0) return 'Nothing comes back tomorrow.';
  return `${dueCount} ${dueCount === 1 ? 'comes' : 'come'} back tomorrow.`;
}
