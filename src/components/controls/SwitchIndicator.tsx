import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { durations, lightColors, radii } from '../../styles/theme';

type SwitchIndicatorProps = { isOn: boolean; isDisabled?: boolean };

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The track and thumb of a switch. Its parent has the role and handles the press. */
export default function SwitchIndicator({
  isOn,
  isDisabled = false,
}: SwitchIndicatorProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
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
