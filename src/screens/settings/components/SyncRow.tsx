import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSubscriptionState } from '../../../app/subscription/useSubscriptionState';
import { useSyncSetup } from '../../../app/sync/useSyncSetup';
import { type SyncStatus, useSyncStatus } from '../../../app/sync/useSyncStatus';
import ListRow from '../../../components/controls/ListRow';
import SwitchIndicator from '../../../components/controls/SwitchIndicator';
import Touchable from '../../../components/controls/Touchable';
import Row from '../../../components/layout/Row';
import type { RowContentProps } from '../../../components/layout/RowContent';
import { describeSyncState, DESTINATION_NAMES } from '../../../components/sync/syncDescriptions';
import SyncTargetSheet from '../../../components/sync/SyncTargetSheet';
import { useLastSyncLabel } from '../../../components/sync/useLastSyncLabel';
import { formatCount } from '../../../lib/format';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes, spacing } from '../../../styles/theme';

/** The row opens the Sync screen, and the switch beside it turns sync on or off. */
export default function SyncRow(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const setup = useSyncSetup();
  const lastSyncLabel = useLastSyncLabel();
  const canOpenDetails = useSubscriptionState() === 'active' || status.isEnabled;

  function handleToggle(): void {
    if (status.isEnabled) setup.stopSync();
    else setup.startSync(status.destination);
  }

  return (
    <Row>
      <View style={styles.summary}>
        <ListRow
          title="Sync"
          {...getAppearance(status, lastSyncLabel)}
          onPress={() => navigation.navigate(canOpenDetails ? 'Sync' : 'Paywall')}
        />
      </View>
      <View style={styles.divider} />
      <Touchable
        role="switch"
        aria-label="Sync"
        aria-checked={status.isEnabled}
        style={styles.toggle}
        onPress={handleToggle}
      >
        <SwitchIndicator isOn={status.isEnabled} />
      </Touchable>
      <SyncTargetSheet setup={setup} />
    </Row>
  );
}

function getAppearance(
  { state, destination, skippedCount }: SyncStatus,
  lastSyncLabel: string | null,
): Omit<RowContentProps, 'title'> {
  const { label } = DESTINATION_NAMES[destination];
  const result =
    skippedCount > 0 ? `${formatCount(skippedCount, 'file')} skipped` : `synced ${lastSyncLabel}`;

  switch (state) {
    case 'off':
      return { icon: Cloud };
    case 'syncing':
      return { icon: Cloud, subtitle: `${label} · syncing…` };
    case 'synced':
      return { icon: Cloud, subtitle: `${label} · ${result}` };
    default:
      return {
        icon: CloudAlert,
        iconTone: 'warning',
        subtitle: describeSyncState(state, destination).title,
        subtitleColor: 'warning',
      };
  }
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flex: 1 },
  divider: { width: 1, height: 28, marginRight: spacing.xs, backgroundColor: colors.separator },
  toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
