import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import { ERROR_TYPE_NAMES, ERROR_TYPES } from '../../../domain/mistake';
import type { Draft } from '../logic/draft';

const CHOICES = ERROR_TYPES.map((id) => ({ id, name: ERROR_TYPE_NAMES[id] }));

export default function ErrorTypeField(): ReactElement {
  const { value, onChange } = useController<Draft, 'errorType'>({ name: 'errorType' }).field;

  return (
    <Field label="Error type">
      <ChipRow overflow="wrap">
        <ChoiceChips choices={CHOICES} selectedId={value} onSelect={onChange} />
      </ChipRow>
    </Field>
  );
}
