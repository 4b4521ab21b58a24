import type { ReactElement } from 'react';

import type { ChoiceProps } from '../controls/ChoiceChips';
import ChoiceList from '../controls/ChoiceList';
import Sheet, { type SheetVisibilityProps } from './Sheet';

type ChoiceSheetProps<Id> = SheetVisibilityProps &
  ChoiceProps<Id> & { title: string; message?: string };

/** A picker that closes as soon as a choice is made. */
export default function ChoiceSheet<Id>({
  choices,
  selectedId,
  onSelect,
  ...props
}: ChoiceSheetProps<Id>): ReactElement {
  function handleSelect(id: Id): void {
    props.onClose();
    onSelect(id);
  }

  return (
    <Sheet {...props}>
      <ChoiceList choices={choices} selectedId={selectedId} onSelect={handleSelect} />
    </Sheet>
  );
}
