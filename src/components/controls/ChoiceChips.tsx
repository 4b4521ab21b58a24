import type { ReactElement } from 'react';

import Chip from './Chip';

/** A subject or a tag is a choice as it is. */
export type Choice<Id> = { id: Id; name: string; color?: string };

export const NO_FILTER_CHOICE: Choice<undefined> = { id: undefined, name: 'All' };

export type ChoiceProps<Id> = {
  choices: readonly Choice<Id>[];
  selectedId: Id | undefined;
  onSelect(id: Id): void;
};

/** One chip per choice, for a `ChipRow`. */
export default function ChoiceChips<Id>({
  choices,
  selectedId,
  onSelect,
}: ChoiceProps<Id>): ReactElement[] {
  return choices.map(({ id, name, color }) => (
    <Chip
      key={String(id)}
      role="radio"
      label={name}
      dotColor={color}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
}
