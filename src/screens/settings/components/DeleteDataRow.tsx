import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useSettings } from '../../../app/data/useSettings';
import type { SyncFailure } from '../../../app/sync/syncFailure';
import { useSyncStatus } from '../../../app/sync/useSyncStatus';
import ListRow from '../../../components/controls/ListRow';
import Sheet from '../../../components/sheets/Sheet';
import { useSheet } from '../../../components/sheets/useSheet';
import Notice from '../../../components/states/Notice';
import { DESTINATION_NAMES } from '../../../components/sync/syncDescriptions';
import DeleteDataForm from './DeleteDataForm';

export default function DeleteDataRow(): ReactElement {
  const sheet = useSheet();
  const { syncTarget, pendingErasureAt } = useSettings();
  const { isEnabled, state, destination, failure } = useSyncStatus();
  const { phrase } = DESTINATION_NAMES[destination];

  return (
    <>
      <ListRow
        icon={Trash}
        iconTone="negative"
        title="Delete all data"
        titleColor="negative"
        subtitle={pendingErasureAt === null ? undefined : describePendingErasure(failure, phrase)}
        trailing={null}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.props}
        title="Delete all data?"
        message="This erases every mistake, photo, note and review on this device. It can’t be undone."
      >
        {isEnabled && (
          <Notice
            icon={Cloud}
            tone="negative"
            message={
              state === 'lapsed'
                ? `The copies in ${phrase} are erased too. Sync is paused, so delete the data on each of your other devices.`
                : `Sync is on, so the copies in ${phrase} and on your other devices are erased too.`
            }
          />
        )}
        {!isEnabled && syncTarget && (
          <Notice
            icon={CloudOff}
            tone="neutral"
            message={`Sync is off, so any copies in ${phrase} stay there.`}
          />
        )}
        <DeleteDataForm onClose={sheet.close} />
      </Sheet>
    </>
  );
}

function describePendingErasure(failure: SyncFailure | null, destinationName: string): string {
  switch (failure) {
    case null:
      return 'Erasing the synced copies…';
    case 'iCloudSignedOut':
    case 'serverSignedOut':
    case 'accountChanged':
      return 'To erase the synced copies, sign in to the account that holds them.';
    case 'updateRequired':
      return 'To erase the synced copies, update Errata.';
    default:
      return `The copies in ${destinationName} will be erased as soon as it can be reached.`;
  }
}
