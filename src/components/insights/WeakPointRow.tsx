import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MistakeFilter } from '../../domain/mistake';
import { convertFormulasToPlainText } from '../../domain/tex/formulaPlainText';
import { getWeaknessPercent, type WeakPoint } from '../../domain/weakness';
import { formatCount } from '../../lib/format';
import Text from '../Text';
import BarRow from './BarRow';
import { describeWeakPoint, getWeaknessAppearance } from './weaknessAppearance';

type WeakPointRowProps = { point: WeakPoint; filter: MistakeFilter };

/** Opens the mistakes that match `filter` when pressed. */
export default function WeakPointRow({ point, filter }: WeakPointRowProps): ReactElement {
  const navigation = useNavigation();
  const title = convertFormulasToPlainText(point.name);

  return (
    <BarRow
      label={describeWeakPoint(point)}
      textWidth="48%"
      fraction={point.weakness}
      color={getWeaknessAppearance(point.weakness).color}
      value={`${getWeaknessPercent(point.weakness)}%`}
      onPress={() => navigation.navigate('FilteredMistakes', { title, filter })}
    >
      <Text variant="bodyStrong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryLabel">
        {formatCount(point.mistakeCount, 'mistake')}
        {point.lapseCount > 0 && ` · forgot\u00a0${point.lapseCount}×`}
      </Text>
    </BarRow>
  );
}
