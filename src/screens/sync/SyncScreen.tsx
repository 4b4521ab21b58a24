import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { useSyncSetup } from '../../app/sync/useSyncSetup';
import { useSyncStatus } from '../../app/sync/useSyncStatus';
import SwitchRow from '../../components/controls/SwitchRow';
import RowContent from '../../components/layout/RowContent';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/layout/Screen';
import ScreenBody from '../../components/layout/ScreenBody';
import ScreenFooter from '../../components/layout/ScreenFooter';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SyncTargetSheet from '../../components/sync/SyncTargetSheet';
import { useLastSyncLabel } from '../../components/sync/useLastSyncLabel';
import type { SyncDestination } from '../../domain/account/syncTarget';
import DestinationField from './components/DestinationField';
import SyncAction from './components/SyncAction';
import SyncStatusCard from './components/SyncStatusCard';

export default function SyncScreen(): ReactElement {
  const status = useSyncStatus();
  const setup = useSyncSetup();
  const lastSyncLabel = useLastSyncLabel();
  // While sync is off, a selection takes effect only when it is turned on.
  const [draftDestination, setDraftDestination] = useState<SyncDestination>();
  const destination = status.isEnabled
    ? status.destination
    : (draftDestination ?? status.destination);

  function handleToggle(isOn: boolean): void {
    setDraftDestination(destination);
    if (isOn) setup.startSync(destination);
    else setup.stopSync();
  }

  function handleSelect(nextDestination: SyncDestination): void {
    if (!status.isEnabled) setDraftDestination(nextDestination);
    else if (nextDestination !== destination) setup.startSync(nextDestination);
  }

  return (
    <Screen>
      <ScreenHeader title="Sync" />
      <ScreenBody>
        <SyncStatusCard status={status} />
        <RowGroup>
          <SwitchRow
            icon={RefreshCw}
            title="Sync this device"
            isOn={status.isEnabled}
            onToggle={handleToggle}
          />
          <RowContent
            icon={Clock}
            iconTone="neutral"
            title="Last synced"
            value={lastSyncLabel ?? 'not yet'}
          />
        </RowGroup>
        <DestinationField selectedDestination={destination} onSelect={handleSelect} />
      </ScreenBody>
      <ScreenFooter>
        <SyncAction status={status} onStart={() => setup.startSync(destination)} />
      </ScreenFooter>
      <SyncTargetSheet setup={setup} />
    </Screen>
  );
}
