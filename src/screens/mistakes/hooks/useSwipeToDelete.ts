import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, sizes } from '../../../styles/theme';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
/** A row that is still in the list this long after its release was not deleted, and returns. */
const RESET_DELAY_MS = 600;

type Swipe = { mistakeId: string; isReleased: boolean };

type SwipeToDelete = {
  gesture: PanGesture;
  rowStyle: AnimatedStyle<ViewStyle>;
  isSwiping: boolean;
};

/** The list recycles rows, so the state names the mistake that it belongs to. */
export function useSwipeToDelete(
  mistakeId: string,
  onDelete: (mistakeId: string) => void,
): SwipeToDelete {
  const offset = useSharedValue(0);
  const [swipe, setSwipe] = useState<Swipe | null>(null);
  const isSwiping = swipe?.mistakeId === mistakeId;

  useLayoutEffect(() => {
    if (!isSwiping) offset.set(0);
  }, [isSwiping, offset]);

  useEffect(() => {
    if (!swipe?.isReleased) return;
    const timeout = setTimeout(() => setSwipe(null), RESET_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [swipe]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${mistakeId}`)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setSwipe, { mistakeId, isReleased: false }))
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX }, isCompleted) => {
          const shouldDelete = isCompleted && translationX < -DELETE_DISTANCE;
          offset.set(
            withTiming(shouldDelete ? -sizes.maxContentWidth : 0, { duration: durations.medium }),
          );
          scheduleOnRN(setSwipe, { mistakeId, isReleased: true });
          if (shouldDelete) scheduleOnRN(onDelete, mistakeId);
        }),
    [mistakeId, offset, onDelete],
  );

  return {
    gesture,
    isSwiping,
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
  };
}
