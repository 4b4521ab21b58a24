import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import Icon from '../Icon';
import RowContent, { type RowContentProps } from '../layout/RowContent';
import Touchable from './Touchable';

type RadioRowProps = Omit<RowContentProps, 'trailing'> & { isSelected: boolean; onSelect(): void };

/** One choice of several in a `RowGroup`. */
export default function RadioRow({
  isSelected,
  onSelect,
  ...content
}: RadioRowProps): ReactElement {
  const indicator = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'outline'}
      size={22}
    />
  );

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <RowContent {...content} trailing={indicator} />
    </Touchable>
  );
}
