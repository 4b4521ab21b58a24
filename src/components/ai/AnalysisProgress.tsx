import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import Row from '../layout/Row';
import Text from '../Text';

export default function AnalysisProgress(): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Row accessible role="status" gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="accent">
          Analyzing…
        </Text>
        <Text variant="caption" color="secondaryLabel">
          You can leave while it finishes.
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1 },
}));
