import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  toTransform,
  usePanZoom,
  type Viewport,
  zoomAboutPoint,
} from '../../../components/gestures/usePanZoom';
import MaskedPhoto from '../../../components/photo/MaskedPhoto';
import { fitSize, type Frame, type Size } from '../../../domain/geometry';
import type { ImageFile } from '../../../domain/images';
import { durations } from '../../../styles/theme';
import { constrainOffset } from '../logic/constrainOffset';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

type ZoomablePhotoProps = { image: ImageFile; masks?: Frame[]; bounds: Size };

export default function ZoomablePhoto({ image, masks, bounds }: ZoomablePhotoProps): ReactElement {
  const photoSize = fitSize(image, bounds);

  function constrainViewport({ x, y, scale }: Viewport): Viewport {
    'worklet';
    return {
      x: constrainOffset(x, scale, photoSize.width, bounds.width),
      y: constrainOffset(y, scale, photoSize.height, bounds.height),
      scale,
    };
  }

  const { viewport, gesture } = usePanZoom({ minScale: 1, maxScale: MAX_SCALE, constrainViewport });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((point) => {
      const scale = viewport.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = constrainViewport(zoomAboutPoint(viewport.get(), point, scale));
      viewport.set(withTiming(target, { duration: durations.medium }));
    });
  const zoomStyle = useAnimatedStyle(() => ({ transform: toTransform(viewport.get()) }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, gesture)}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <MaskedPhoto
            image={image}
            label="Zoomable photo"
            masks={masks}
            maxHeight={bounds.height}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
