import type { ReactElement } from 'react';

import Button, { type ButtonProps } from '../controls/Button';
import Sheet, { type SheetVisibilityProps } from './Sheet';
import type { SheetContentProps } from './SheetPanel';

type ConfirmSheetProps = SheetVisibilityProps &
  Omit<SheetContentProps, 'actions'> & {
    /** The button is destructive unless it has another `variant`. */
    confirmButton: ButtonProps;
    cancelLabel?: string;
  };

export default function ConfirmSheet({
  confirmButton,
  cancelLabel = 'Cancel',
  ...props
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...props}
      actions={
        <>
          <Button variant="destructive" {...confirmButton} />
          <Button label={cancelLabel} variant="neutral" onPress={props.onClose} />
        </>
      }
    />
  );
}
