import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, lightColors, radii } from '../../styles/theme';
import RowContent, { type RowContentProps } from '../layout/RowContent';
import Touchable from './Touchable';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  isOn: boolean;
  onToggle(isOn: boolean): void;
  isDisabled?: boolean;
};

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The whole row is the switch. A disabled row keeps its text legible, since it gives the reason. */
export default function SwitchRow({
  isOn,
  onToggle,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));
  const row = (
    <RowContent
      {...content}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );

  return isDisabled ? (
    <View accessible role="switch" aria-checked={isOn} aria-disabled>
      {row}
    </View>
  ) : (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onToggle(!isOn)}>
      {row}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: lightColors.card,
  },
}));
