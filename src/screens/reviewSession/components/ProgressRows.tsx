import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/controls/ListRow';
import RowContent from '../../../components/layout/RowContent';
import RowGroup from '../../../components/layout/RowGroup';
import type { DailyProgress } from '../../../database/reviews/reviewOverview';
import type { SavedRating } from '../../../database/reviews/reviewWrites';
import { formatCount } from '../../../lib/format';
import type { ScreenProps } from '../../../navigation/routes';

type ProgressRowsProps = { progress: DailyProgress; savedRatings: SavedRating[] };

export default function ProgressRows({
  progress: { dueTodayCount, ratedTodayCount, streakDays },
  savedRatings,
}: ProgressRowsProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'ReviewSession'>['navigation']>();
  const isFirstReviewToday = savedRatings.length > 0 && ratedTodayCount <= savedRatings.length;
  const masteredIds = savedRatings
    .filter(({ isNewlyMastered }) => isNewlyMastered)
    .map(({ mistakeId }) => mistakeId);

  return (
    <RowGroup>
      <RowContent
        icon={Flame}
        iconTone="negative"
        title={`${streakDays}-day streak`}
        trailing={isFirstReviewToday && <Badge label="+1" tone="positive" />}
      />
      {masteredIds.length > 0 && (
        <ListRow
          icon={Award}
          iconTone="positive"
          title={`${formatCount(masteredIds.length, 'mistake')} mastered`}
          onPress={() =>
            navigation.navigate('FilteredMistakes', {
              title: 'Just mastered',
              filter: { ids: masteredIds },
            })
          }
        />
      )}
      {dueTodayCount > 0 && (
        <ListRow
          icon={Layers}
          title="Keep reviewing"
          value={`${dueTodayCount} more due`}
          onPress={() => navigation.replace('ReviewSession')}
        />
      )}
    </RowGroup>
  );
}
