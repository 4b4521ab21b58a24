import { type ReactElement, useState } from 'react';

import Button from '../../../components/controls/Button';
import TextField from '../../../components/controls/TextField';
import { normalizeName } from '../../../domain/text';
import { useDataDeletion } from '../hooks/useDataDeletion';

export default function DeleteDataForm({ onClose }: { onClose(): void }): ReactElement {
  const [text, setText] = useState('');
  const { mutate, isPending, isSuccess, isError } = useDataDeletion(onClose);
  const isConfirmed = normalizeName(text).replaceAll(' ', '') === 'delete';
  // The form stays mounted while its sheet closes.
  const isDeleting = isPending || isSuccess;

  return (
    <>
      <TextField
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={isError ? 'Couldn’t delete everything. Try again.' : undefined}
        onChangeText={setText}
      />
      <Button
        label="Delete everything"
        variant="destructive"
        isDisabled={!isConfirmed}
        isLoading={isDeleting}
        onPress={mutate}
      />
      <Button label="Cancel" variant="neutral" isDisabled={isDeleting} onPress={onClose} />
    </>
  );
}
