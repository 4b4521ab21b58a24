import type { ReactElement } from 'react';

import { useToday } from '../../app/core/todayContext';
import type { MistakeSummary } from '../../domain/mistake';
import Badge from '../Badge';
import { describeDueStatus } from './dueStatus';

export default function DueBadge({ schedule }: Pick<MistakeSummary, 'schedule'>): ReactElement {
  const today = useToday();
  return <Badge {...describeDueStatus(schedule, today)} />;
}
