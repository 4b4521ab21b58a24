import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useDatabaseQuery } from '../../../app/data/useDatabaseQuery';
import { useSubscriptionState } from '../../../app/subscription/useSubscriptionState';
import ListRow from '../../../components/controls/ListRow';
import RowGroup from '../../../components/layout/RowGroup';
import ScreenBody from '../../../components/layout/ScreenBody';
import EmptyState from '../../../components/states/EmptyState';
import QueryContent from '../../../components/states/QueryContent';
import { getInsights } from '../../../database/insights/insights';
import { formatCount } from '../../../lib/format';
import ErrorTypesCard from './ErrorTypesCard';
import LapsedNotice from './LapsedNotice';
import SubjectsCard from './SubjectsCard';
import SummaryCard from './SummaryCard';
import WeakPointsCard from './WeakPointsCard';

export default function InsightsDashboard(): ReactElement {
  const navigation = useNavigation();
  const isLapsed = useSubscriptionState() === 'lapsed';
  const query = useDatabaseQuery(['insights'], getInsights);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <QueryContent query={query}>
      {(insights) =>
        insights.subjectCounts.length === 0 ? (
          <ScreenBody>
            <EmptyState
              message="No patterns yet"
              hint="Capture a few mistakes, and your weak points will appear here."
            />
          </ScreenBody>
        ) : (
          <ScreenBody ref={scrollRef}>
            {isLapsed && <LapsedNotice />}
            <WeakPointsCard points={insights.weakestPoints} tags={insights.weakestTags} />
            <RowGroup>
              <ListRow
                icon={Waypoints}
                title="Knowledge graph"
                value={formatCount(insights.knowledgePointCount, 'topic')}
                onPress={() => navigation.navigate('KnowledgeGraph')}
              />
            </RowGroup>
            <SummaryCard insights={insights} />
            <ErrorTypesCard counts={insights.errorTypeCounts} />
            <SubjectsCard subjects={insights.subjectCounts} />
          </ScreenBody>
        )
      }
    </QueryContent>
  );
}
