import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '../styles/theme';
import { useColors } from '../styles/useColors';
import ColorDot from './ColorDot';
import Text from './Text';

type BadgeProps = { label: string; tone?: Tone; dotColor?: string };

export default function Badge({ label, tone = 'neutral', dotColor }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      {dotColor !== undefined && <ColorDot color={dotColor} size={6} />}
      <Text variant="badge" color={tones[tone].foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});
