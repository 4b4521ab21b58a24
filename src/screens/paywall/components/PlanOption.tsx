import type { ReactElement } from 'react';
import { View } from 'react-native';

import Touchable from '../../../components/controls/Touchable';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/theme';

type PlanOptionProps = {
  name: string;
  /** Undefined shows a skeleton. */
  displayPrice: string | undefined;
  caption: string;
  savingPercent?: number;
  isSelected: boolean;
  onPress(): void;
};

export default function PlanOption({
  name,
  displayPrice,
  caption,
  savingPercent = 0,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong">{name}</Text>
      {displayPrice === undefined ? (
        <View style={styles.priceSkeleton} />
      ) : (
        <Text variant="title">{displayPrice}</Text>
      )}
      <Text variant="caption" color="secondaryLabel">
        {caption}
      </Text>
      {savingPercent > 0 && (
        <View style={styles.saving}>
          <Text variant="badge" color="onAccent">
            Save {savingPercent}%
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minWidth: '47%',
    flexGrow: 1,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  priceSkeleton: {
    width: 72,
    height: 20,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.separator,
  },
  saving: {
    position: 'absolute',
    top: -spacing.md,
    right: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
