import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import Mascot from '../mascot/Mascot';
import type { MascotMood } from '../mascot/MascotFace';
import Text from '../Text';

type EmptyStateProps = {
  /** What the mascot says. */
  message: string;
  hint?: string;
  mood?: MascotMood;
  mascotSize?: number;
  /** Actions. */
  children?: ReactNode;
};

/** The mascot under a speech bubble. It fills a `ScreenBody`, which lets large text scroll. */
export default function EmptyState({
  message,
  hint,
  mood,
  mascotSize,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.container}>
      <View style={[styles.bubble, isLargeText && styles.wide]}>
        <View style={styles.tail} />
        <Text variant="headline" align="center">
          {message}
        </Text>
      </View>
      <Mascot mood={mood} size={mascotSize} />
      {hint !== undefined && (
        <Text
          color="secondaryLabel"
          align="center"
          style={[styles.hint, isLargeText && styles.wide]}
        >
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  bubble: {
    maxWidth: 236,
    alignItems: 'center',
    paddingHorizontal: 32,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  tail: {
    position: 'absolute',
    bottom: -7,
    width: 18,
    height: 18,
    borderRadius: 4,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
  hint: { maxWidth: 270 },
  wide: { maxWidth: '100%' },
}));
