import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { useToday } from '../../app/core/todayContext';
import { useDatabaseQuery } from '../../app/data/useDatabaseQuery';
import CaptureButton from '../../components/capture/CaptureButton';
import Chip from '../../components/controls/Chip';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import TabHeader from '../../components/layout/TabHeader';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { getReviewOverview } from '../../database/reviews/reviewOverview';
import ReviewDashboard from './components/ReviewDashboard';

export default function ReviewScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const overviewQuery = useDatabaseQuery(
    ['reviewOverview', today],
    (reader) => getReviewOverview(reader, today),
    { placeholderData: keepPreviousData },
  );

  return (
    <Screen>
      <TabHeader title="Review">
        {overviewQuery.data?.hasMistakes && (
          <Chip
            icon={Target}
            label="Practice"
            onPress={() => navigation.navigate('PracticeSetup')}
          />
        )}
      </TabHeader>
      <QueryContent query={overviewQuery}>
        {(overview) =>
          overview.hasMistakes ? (
            <ReviewDashboard overview={overview} />
          ) : (
            <ScreenBody>
              <EmptyState
                mood="idle"
                message="Nothing due — your notebook is empty."
                hint="Tap + to capture a mistake. Its first review is the next day."
              />
            </ScreenBody>
          )
        }
      </QueryContent>
      <CaptureButton />
    </Screen>
  );
}
