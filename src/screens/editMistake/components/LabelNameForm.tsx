import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import Button from '../../../components/controls/Button';
import Chip from '../../../components/controls/Chip';
import ChipRow from '../../../components/controls/ChipRow';
import TextField from '../../../components/controls/TextField';
import { type Label, type LabelKind, labelNameSchemas } from '../../../domain/labels';
import { normalizeSearchText } from '../../../domain/text';

const MAX_MATCH_COUNT = 20;

export type LabelNameFormProps = {
  kind: LabelKind;
  /** Existing labels, offered while they match the typed name. */
  suggestions?: Label[];
  onAdd(name: string): void;
};

export default function LabelNameForm({
  kind,
  suggestions = [],
  onAdd,
}: LabelNameFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: labelNameSchemas[kind] })),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const handleAdd = handleSubmit(({ name }) => onAdd(name));
  const query = normalizeSearchText(field.value);
  const matches = suggestions
    .filter(({ name }) => normalizeSearchText(name).includes(query))
    .slice(0, MAX_MATCH_COUNT);

  return (
    <>
      <TextField
        label="Name"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleAdd()}
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map(({ id, name, color }) => (
            <Chip key={id} label={name} dotColor={color} onPress={() => onAdd(name)} />
          ))}
        </ChipRow>
      )}
      <Button label="Add" onPress={handleAdd} />
    </>
  );
}
