import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import Icon from '../Icon';
import { useRaisedColor } from '../layout/surface';
import Touchable from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'raised' | 'plain' | 'active';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const ICON_COLORS = { raised: 'label', plain: 'secondaryLabel', active: 'onAccent' } as const;

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const backgroundColors = {
    raised: useRaisedColor(),
    plain: 'transparent',
    active: useColors().accent,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: backgroundColors[variant] }, style]}
    >
      <Icon icon={icon} size={variant === 'plain' ? 18 : 20} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
