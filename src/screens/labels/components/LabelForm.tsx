import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDatabaseMutation } from '../../../app/data/useDatabaseMutation';
import Button from '../../../components/controls/Button';
import TextButton from '../../../components/controls/TextButton';
import TextField from '../../../components/controls/TextField';
import { createLabel, updateLabel } from '../../../database/labels/labelWrites';
import {
  DuplicateLabelNameError,
  type Label,
  type LabelKind,
  labelNameSchemas,
} from '../../../domain/labels';
import ColorPicker from './ColorPicker';

type LabelFormProps = {
  kind: LabelKind;
  /** Null creates a label. */
  label: Label | null;
  defaultColor: string;
  onSaved(): void;
  onDeleteRequest(): void;
};

export default function LabelForm({
  kind,
  label,
  defaultColor,
  onSaved,
  onDeleteRequest,
}: LabelFormProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: label?.name ?? '', color: label?.color ?? defaultColor },
    resolver: zodResolver(z.object({ name: labelNameSchemas[kind], color: z.string() })),
  });
  const name = useController({ control, name: 'name' });
  const color = useController({ control, name: 'color' });

  const { mutate, isPending } = useDatabaseMutation(
    async (transaction, values: Omit<Label, 'id'>) => {
      if (label) await updateLabel(transaction, kind, { ...values, id: label.id });
      else await createLabel(transaction, kind, values);
    },
    {
      onSuccess: onSaved,
      onError: (error) => setError('name', { message: describeSaveError(error, kind) }),
    },
  );
  const handleSave = handleSubmit((values) => mutate(values));

  return (
    <>
      <TextField
        label="Name"
        autoFocus={label === null}
        returnKeyType="done"
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => handleSave()}
      />
      <ColorPicker selectedColor={color.field.value} onSelect={color.field.onChange} />
      <Button label="Save" isLoading={isPending} onPress={handleSave} />
      {label && <TextButton label={`Delete ${kind}`} color="negative" onPress={onDeleteRequest} />}
    </>
  );
}

function describeSaveError(error: Error, kind: LabelKind): string {
  return error instanceof DuplicateLabelNameError
    ? `You already have a ${kind} with this name`
    : 'Couldn’t save. Free up some storage and try again.';
}
