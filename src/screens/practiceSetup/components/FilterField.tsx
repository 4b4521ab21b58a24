import type { ReactElement } from 'react';

import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips, { type ChoiceProps } from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';

/** More choices than this scroll in one line, so that the fields below stay in view. */
const MAX_WRAPPED_CHOICES = 6;

type FilterFieldProps<Id> = ChoiceProps<Id | undefined> & { label: string };

/** One optional criterion of the filter. Renders nothing when there are no choices. */
export default function FilterField<Id>({
  label,
  choices,
  ...selection
}: FilterFieldProps<Id>): ReactElement | null {
  if (choices.length === 0) return null;

  return (
    <Field label={label}>
      <ChipRow overflow={choices.length > MAX_WRAPPED_CHOICES ? 'scroll' : 'wrap'}>
        <ChoiceChips choices={[{ id: undefined, name: 'Any' }, ...choices]} {...selection} />
      </ChipRow>
    </Field>
  );
}
