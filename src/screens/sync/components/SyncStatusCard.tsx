import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SyncState, SyncStatus } from '../../../app/sync/useSyncStatus';
import Card from '../../../components/layout/Card';
import Mascot from '../../../components/mascot/Mascot';
import type { MascotMood } from '../../../components/mascot/MascotFace';
import { describeSyncState } from '../../../components/sync/syncDescriptions';
import Text from '../../../components/Text';
import { formatCount } from '../../../lib/format';
import { spacing } from '../../../styles/theme';
import TransferProgress from './TransferProgress';

/** Every other state is an error. */
const MASCOT_MOODS: Partial<Record<SyncState, MascotMood>> = {
  off: 'idle',
  lapsed: 'idle',
  offline: 'idle',
  syncing: 'default',
  accountChanged: 'default',
  synced: 'success',
};

export default function SyncStatusCard({ status }: { status: SyncStatus }): ReactElement {
  const { mood, title, message } = getAppearance(status);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Mascot mood={mood} size={120} />
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </Text>
        <Text color="secondaryLabel" align="center">
          {message}
        </Text>
      </View>
      {status.progress && <TransferProgress {...status.progress} />}
    </Card>
  );
}

function getAppearance({ state, destination, skippedCount }: SyncStatus): {
  mood: MascotMood;
  title: string;
  message: string;
} {
  if (state === 'synced' && skippedCount > 0) {
    return {
      mood: 'default',
      title: 'Almost up to date',
      message: `${formatCount(skippedCount, 'file')} couldn’t be read yet. Everything else is synced, and Errata will keep trying.`,
    };
  }
  return { mood: MASCOT_MOODS[state] ?? 'error', ...describeSyncState(state, destination) };
}

const styles = StyleSheet.create({
  // It has room for the progress bar, so the rows below stay still when a transfer starts.
  card: { minHeight: 256, justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.xs },
});
