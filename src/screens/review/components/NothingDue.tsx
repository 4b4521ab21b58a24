import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToday } from '../../../app/core/todayContext';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/states/EmptyState';
import type { LocalDate } from '../../../domain/dates';
import { formatDate } from '../../../lib/format';

type NothingDueProps = {
  /** Null when every mistake is marked mastered. */
  nextDueDate: LocalDate | null;
};

export default function NothingDue({ nextDueDate }: NothingDueProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const message = nextDueDate
    ? `Nothing due — next review on ${formatDate(nextDueDate, today)}.`
    : 'Nothing due — you’ve mastered them all.';

  return (
    <EmptyState mood="idle" message={message} mascotSize={120}>
      <Button label="Practice anyway" onPress={() => navigation.navigate('PracticeSetup')} />
    </EmptyState>
  );
}
