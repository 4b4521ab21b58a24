import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, radii, spacing } from '../../styles/theme';
import Card from '../layout/Card';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** Skeleton cards. They appear after a delay, so a fast query does not make them flash. */
export default function LoadingState(): ReactElement {
  const styles = useStyles();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(durations.short).duration(durations.short)}
      style={styles.container}
    >
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  line: { width: '85%', height: 18, borderRadius: radii.pill, backgroundColor: colors.fill },
  shortLine: { width: '45%' },
}));
