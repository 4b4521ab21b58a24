import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';

/** Asks before Close or the back button discards changed masks. */
export default function DiscardMasksSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // Done also removes the screen, but with an action that carries the masks to the editor.
    if (action.type === 'GO_BACK') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="The covers will stay as they were."
      confirmButton={{
        label: 'Discard',
        onPress: () => blockedAction && navigation.dispatch(blockedAction),
      }}
      cancelLabel="Keep editing"
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
    />
  );
}
