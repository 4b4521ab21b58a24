import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import ColorDot from '../ColorDot';
import Icon from '../Icon';
import RowContent from '../layout/RowContent';
import RowGroup from '../layout/RowGroup';
import type { ChoiceProps } from './ChoiceChips';
import Touchable from './Touchable';

export default function ChoiceList<Id>({
  choices,
  selectedId,
  onSelect,
}: ChoiceProps<Id>): ReactElement {
  return (
    <RowGroup>
      {choices.map(({ id, name, color }) => (
        <Touchable
          key={String(id)}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
        >
          <RowContent
            title={name}
            leading={color !== undefined && <ColorDot color={color} />}
            trailing={id === selectedId && <Icon icon={Check} color="accent" />}
          />
        </Touchable>
      ))}
    </RowGroup>
  );
}
