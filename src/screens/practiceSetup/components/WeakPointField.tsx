import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../../app/data/useDatabaseQuery';
import { useSubscriptionState } from '../../../app/subscription/useSubscriptionState';
import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import type { ChoiceProps } from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import Text from '../../../components/Text';
import { listKnowledgePoints } from '../../../database/insights/weakPoints';
import { convertFormulasToPlainText } from '../../../domain/tex/formulaPlainText';
import FilterField from './FilterField';

const MAX_WEAK_POINTS = 10;

/** Offers the weakest knowledge points. They stay available after a subscription has lapsed. */
export default function WeakPointField(
  selection: Omit<ChoiceProps<string | undefined>, 'choices'>,
): ReactElement {
  const navigation = useNavigation();
  const isLocked = useSubscriptionState() === 'free';
  const { data: weakPoints = [] } = useDatabaseQuery(
    ['practiceWeakPoints'],
    (reader) => listKnowledgePoints(reader, { limit: MAX_WEAK_POINTS }),
    { enabled: !isLocked },
  );

  if (!isLocked && weakPoints.length > 0) {
    const choices = weakPoints.map(({ name }) => ({
      id: name,
      name: convertFormulasToPlainText(name),
    }));
    return <FilterField label="Weak point" choices={choices} {...selection} />;
  }
  return (
    <Field label="Weak point">
      {isLocked ? (
        <ChipRow overflow="wrap">
          <Chip
            icon={Lock}
            label="Unlock with Errata Plus"
            onPress={() => navigation.navigate('Paywall')}
          />
        </ChipRow>
      ) : (
        <Text>Analyze a mistake with AI to find your weak points.</Text>
      )}
    </Field>
  );
}
