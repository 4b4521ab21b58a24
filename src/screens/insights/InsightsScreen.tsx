import type { ReactElement } from 'react';

import { useSubscriptionState } from '../../app/subscription/useSubscriptionState';
import Screen from '../../components/layout/Screen';
import TabHeader from '../../components/layout/TabHeader';
import InsightsDashboard from './components/InsightsDashboard';
import LockedInsights from './components/LockedInsights';

export default function InsightsScreen(): ReactElement {
  const isLocked = useSubscriptionState() === 'free';

  return (
    <Screen>
      <TabHeader title="Insights" />
      {isLocked ? <LockedInsights /> : <InsightsDashboard />}
    </Screen>
  );
}
