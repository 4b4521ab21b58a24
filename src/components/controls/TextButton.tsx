import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, sizes, spacing, type TextVariant } from '../../styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

type TextButtonProps = {
  label: string;
  onPress(): void;
  color?: ColorName;
  variant?: TextVariant;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export default function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyStrong',
  trailingIcon,
  isDisabled,
  maxFontSizeMultiplier,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
      <Text
        variant={variant}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
