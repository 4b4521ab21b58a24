import type { ReactElement } from 'react';

import ColorDot from '../ColorDot';
import RowGroup from '../layout/RowGroup';
import type { ChoiceProps } from './ChoiceChips';
import RadioRow from './RadioRow';

export default function ChoiceList<Id>({
  choices,
  selectedId,
  onSelect,
}: ChoiceProps<Id>): ReactElement {
  return (
    <RowGroup>
      {choices.map(({ id, name, color }) => (
        <RadioRow
          key={String(id)}
          title={name}
          leading={color !== undefined && <ColorDot color={color} />}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
