import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { lightColors, spacing } from '../../styles/theme';
import Touchable, { type TouchableProps } from '../controls/Touchable';

/** A mask that is being edited. The answer under it stays legible. */
export default function TranslucentMask({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable hitSlop={spacing.lg} style={[styles.mask, style]} {...props} />;
}

const styles = StyleSheet.create({
  mask: {
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: lightColors.accent,
    backgroundColor: `${lightColors.accentMuted}8C`,
  },
});
