import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import { lightColors, radii, spacing } from '../../../styles/theme';

type RegionCheckboxProps = { label: string; isSelected: boolean; onToggle(): void };

/** It lies on paper, so it has the light colors. */
export default function RegionCheckbox({
  label,
  isSelected,
  onToggle,
}: RegionCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onToggle}
      style={[styles.region, isSelected && styles.selectedRegion]}
    >
      <View aria-hidden style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Check size={14} strokeWidth={3} color={lightColors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  region: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: 1,
    paddingRight: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: lightColors.secondaryLabel,
  },
  selectedRegion: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: lightColors.accent,
    backgroundColor: `${lightColors.accent}1F`,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: lightColors.secondaryLabel,
  },
  selectedIndicator: { borderColor: lightColors.accent, backgroundColor: lightColors.accent },
});
