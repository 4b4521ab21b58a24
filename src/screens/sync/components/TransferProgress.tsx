import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatCount, formatNumber } from '../../../lib/format';
import { spacing } from '../../../styles/theme';
import type { SyncProgress } from '../../../sync/syncContext';

const PHASE_LABELS: Record<SyncProgress['phase'], string> = {
  download: 'Downloading',
  upload: 'Uploading',
  removal: 'Tidying up',
};

export default function TransferProgress({
  phase,
  completedCount,
  totalCount,
}: SyncProgress): ReactElement {
  const label = PHASE_LABELS[phase];

  return (
    <View style={styles.progress}>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
      <Text variant="caption" color="secondaryLabel" align="center">
        {label} · {formatNumber(completedCount)} of {formatCount(totalCount, 'item')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
