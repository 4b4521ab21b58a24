import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors, radii, spacing } from '../../../styles/theme';

const CLOCKWISE_CORNERS = [
  { left: 0, top: 0 },
  { right: 0, top: 0 },
  { right: 0, bottom: 0 },
  { left: 0, bottom: 0 },
];

export default function CornerGuides(): ReactElement {
  return (
    <View style={styles.container}>
      {CLOCKWISE_CORNERS.map((corner, index) => (
        <View
          key={index}
          style={[styles.guide, corner, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: spacing.lg, pointerEvents: 'none' },
  guide: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.input,
    borderColor: darkColors.accent,
  },
});
