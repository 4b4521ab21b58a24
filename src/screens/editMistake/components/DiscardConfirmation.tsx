import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useSheet } from '../../../components/sheets/useSheet';

export type ClosingProps = {
  isClosing: boolean;
  /** Closes the editor without asking. */
  onClose(): void;
};

type DiscardConfirmationProps = ClosingProps & {
  title: string;
  message: string;
  /** A captured photo would be lost even when no field was changed. */
  hasCapturedPhoto?: boolean;
};

/** Asks before Cancel, the back gesture or the back button discards anything. */
export default function DiscardConfirmation({
  hasCapturedPhoto = false,
  isClosing,
  onClose,
  ...content
}: DiscardConfirmationProps): ReactElement {
  const { isDirty } = useFormState();
  const sheet = useSheet();
  usePreventRemove((isDirty || hasCapturedPhoto) && !isClosing, sheet.open);

  return (
    <ConfirmSheet
      confirmButton={{ label: 'Discard', onPress: onClose }}
      cancelLabel="Keep editing"
      {...content}
      {...sheet.props}
    />
  );
}
