import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountQuery } from '../../../app/account/accountQuery';
import Row from '../../../components/layout/Row';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { spacing } from '../../../styles/theme';

export default function AiUsageMeter(): ReactElement | null {
  const usage = useAccountQuery().data?.aiUsage;
  if (!usage) return null;

  return (
    <Row style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar fraction={usage.usedCount / usage.dailyLimit} />
      </View>
      <Text variant="caption" color="secondaryLabel">
        {usage.usedCount} of {usage.dailyLimit} AI requests today
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingBottom: spacing.sm },
  bar: { minWidth: 64, flexGrow: 1 },
});
