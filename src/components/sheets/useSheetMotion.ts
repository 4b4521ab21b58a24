import { useEffect, useEffectEvent } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../styles/theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
/** Keeps the panel off screen until its first layout. */
const UNMEASURED_PANEL_HEIGHT = 2000;

type SheetMotionOptions = { isVisible: boolean; onClose(): void; onHidden(): void };

type SheetMotion = {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  handleLayout(event: LayoutChangeEvent): void;
};

/** Slides a sheet in and out, and closes it when it is dragged down. */
export function useSheetMotion({ isVisible, onClose, onHidden }: SheetMotionOptions): SheetMotion {
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const panelHeight = useSharedValue(UNMEASURED_PANEL_HEIGHT);
  const handleHidden = useEffectEvent(onHidden);

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: durations.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
    if (isVisible) return;
    const timeout = setTimeout(handleHidden, durations.medium);
    return () => clearTimeout(timeout);
  }, [isVisible, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: durations.medium }));
    });

  return {
    backdropStyle: useAnimatedStyle(() => ({ opacity: progress.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
    })),
    dragGesture,
    handleLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
