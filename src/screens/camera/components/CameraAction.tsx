import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { darkColors, radii, spacing } from '../../../styles/theme';

type CameraActionProps = { icon: LucideIcon; label: string; onPress(): void };

export default function CameraAction({ icon, label, onPress }: CameraActionProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <View style={styles.circle}>
        <Icon icon={icon} />
      </View>
      <Text variant="caption" color="secondaryLabel">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', gap: spacing.xs },
  circle: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: darkColors.card },
});
