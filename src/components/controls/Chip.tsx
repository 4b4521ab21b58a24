import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/theme';
import { useIsLargeText } from '../../styles/useIsLargeText';
import ColorDot from '../ColorDot';
import Icon from '../Icon';
import { useRaisedColor } from '../layout/surface';
import Text from '../Text';
import Touchable from './Touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for any number of them. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

export default function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  dotColor,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useRaisedColor();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'accent' : 'secondaryLabel';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor }, isSelected && styles.selected]}>
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="control"
          color={color}
          numberOfLines={isLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    maxWidth: 280,
    justifyContent: 'center',
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentContainer, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
