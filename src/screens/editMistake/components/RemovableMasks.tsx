import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getFramePosition } from '../../../components/photo/framePosition';
import TranslucentMask from '../../../components/photo/TranslucentMask';
import { lightColors, radii, spacing } from '../../../styles/theme';
import type { Draft } from '../logic/draft';

export default function RemovableMasks(): ReactElement[] {
  const { value: masks, onChange } = useController<Draft, 'imageMasks'>({
    name: 'imageMasks',
  }).field;

  return masks.map((mask, index) => (
    <TranslucentMask
      key={index}
      aria-label={`Remove cover ${index + 1}`}
      onPress={() => onChange(masks.filter((otherMask) => otherMask !== mask))}
      style={getFramePosition(mask)}
    >
      <View aria-hidden style={styles.badge}>
        <X size={12} strokeWidth={3} color={lightColors.onAccent} />
      </View>
    </TranslucentMask>
  ));
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.md,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: lightColors.accent,
  },
});
