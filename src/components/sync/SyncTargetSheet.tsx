import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useSettings } from '../../app/data/useSettings';
import type { SyncSetup } from '../../app/sync/useSyncSetup';
import ConfirmSheet from '../sheets/ConfirmSheet';
import Notice from '../states/Notice';

/** Asks before the notebook is copied into an account other than the last one used. */
export default function SyncTargetSheet({ setup }: { setup: SyncSetup }): ReactElement {
  const { account, pendingErasureAt } = useSettings();
  const accountName =
    setup.requestedDestination === 'server' ? account?.email : 'the iCloud account on this device';

  return (
    <ConfirmSheet
      isOpen={setup.needsConfirmation}
      onClose={setup.rejectTarget}
      title="Sync with a different account?"
      message={`Your whole notebook will be copied to ${accountName} and merged with any notebook there. The copies in the previous account stay where they are.`}
      confirmButton={{ label: 'Copy and sync', variant: 'primary', onPress: setup.confirmTarget }}
    >
      {pendingErasureAt !== null && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message="The data you deleted isn’t erased from the previous account yet. If you switch now, it stays there."
        />
      )}
    </ConfirmSheet>
  );
}
