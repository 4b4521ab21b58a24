import { useMutation } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';

import { useDatabase } from '../../app/data/databaseContext';
import { useMistakeCount } from '../../app/notebook/useMistakeCount';
import Field from '../../components/controls/Field';
import SegmentedControl from '../../components/controls/SegmentedControl';
import SwitchRow from '../../components/controls/SwitchRow';
import RowContent from '../../components/layout/RowContent';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { listWeakestMistakeIds } from '../../database/reviews/practiceQueue';
import type { MistakeFilter } from '../../domain/mistake';
import type { ScreenProps } from '../../navigation/routes';
import PracticeFilterFields from './components/PracticeFilterFields';
import StartPracticeFooter from './components/StartPracticeFooter';

const DEFAULT_SET_SIZE = 10;
const SET_SIZE_CHOICES = [
  { id: 10, name: '10' },
  { id: 20, name: '20' },
  { id: Infinity, name: 'All' },
];

/** With route params, their filter is fixed and only the size of the set is chosen. */
export default function PracticeSetupScreen({
  navigation,
  route: { params: preset },
}: ScreenProps<'PracticeSetup'>): ReactElement {
  const database = useDatabase();
  const [filter, setFilter] = useState<MistakeFilter>(preset?.filter ?? { excludesMastered: true });
  const [maxCardCount, setMaxCardCount] = useState(DEFAULT_SET_SIZE);
  const matchCount = useMistakeCount(filter);
  const cardCount = Math.min(matchCount ?? 0, maxCardCount);

  const selection = useMutation({
    mutationFn: () => listWeakestMistakeIds(database, filter, cardCount),
  });

  function handleStart(): void {
    selection.mutate(undefined, {
      onSuccess: (mistakeIds) => navigation.replace('PracticeSession', { mistakeIds }),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Practice" />
      <ScreenBody>
        {!preset && <PracticeFilterFields filter={filter} onChange={setFilter} />}
        <RowGroup>
          {preset && <RowContent icon={Target} title={preset.title} />}
          <SwitchRow
            icon={Award}
            iconTone="positive"
            title="Include mastered"
            isOn={!filter.excludesMastered}
            onToggle={(isOn) => setFilter({ ...filter, excludesMastered: !isOn })}
          />
        </RowGroup>
        <Field label="How many, weakest first">
          <SegmentedControl
            label="How many"
            choices={SET_SIZE_CHOICES}
            selectedId={maxCardCount}
            onSelect={setMaxCardCount}
          />
        </Field>
      </ScreenBody>
      {matchCount !== undefined && (
        <StartPracticeFooter
          matchCount={matchCount}
          cardCount={cardCount}
          isStarting={selection.isPending}
          onStart={handleStart}
        />
      )}
    </Screen>
  );
}
