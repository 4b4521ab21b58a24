import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { useReviewOverview } from '../../app/notebook/useReviewOverview';
import CaptureButton from '../../components/capture/CaptureButton';
import Chip from '../../components/controls/Chip';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import TabHeader from '../../components/layout/TabHeader';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import ReviewDashboard from './components/ReviewDashboard';

export default function ReviewScreen(): ReactElement {
  const navigation = useNavigation();
  const overviewQuery = useReviewOverview();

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
            <ScreenBody hasFloatingButton>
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
