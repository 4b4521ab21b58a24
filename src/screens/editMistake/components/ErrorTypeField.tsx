import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import ChipRow from '../../../components/controls/ChipRow';
import ChoiceChips from '../../../components/controls/ChoiceChips';
import Field from '../../../components/controls/Field';
import { ERROR_TYPE_CHOICES } from '../../../components/mistake/errorTypeChoices';
import type { Draft } from '../logic/draft';

export default function ErrorTypeField(): ReactElement {
  const { value, onChange } = useController<Draft, 'errorType'>({ name: 'errorType' }).field;

  return (
    <Field label="Error type">
      <ChipRow overflow="wrap">
        <ChoiceChips choices={ERROR_TYPE_CHOICES} selectedId={value} onSelect={onChange} />
      </ChipRow>
    </Field>
  );
}
