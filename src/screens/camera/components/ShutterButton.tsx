import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import { darkColors, radii, spacing } from '../../../styles/theme';

type ShutterButtonProps = { isDisabled: boolean; onPress(): void };

export default function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactElement {
  return (
    <Touchable aria-label="Take photo" disabled={isDisabled} onPress={onPress} style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: darkColors.label,
  },
  disc: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: darkColors.label },
});
