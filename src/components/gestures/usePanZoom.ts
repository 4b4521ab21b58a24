import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Point } from '../../domain/geometry';

/** Maps a content point `p` to the view point `p * scale + (x, y)`. */
export type Viewport = { x: number; y: number; scale: number };

type ViewportTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

type PanZoomOptions = {
  initialViewport?: Viewport;
  minScale: number;
  maxScale: number;
  /** A worklet that limits how far the content can be moved. */
  constrainViewport(viewport: Viewport): Viewport;
};

/** Pans, and pinches about the fingers, on the UI thread. Attach `gesture` to an unmoving view. */
export function usePanZoom({
  initialViewport,
  minScale,
  maxScale,
  constrainViewport,
}: PanZoomOptions): {
  viewport: SharedValue<Viewport>;
  gesture: ComposedGesture;
} {
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, scale: 1, ...initialViewport });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = viewport.get();
      viewport.set(constrainViewport({ x: x + changeX, y: y + changeY, scale }));
    });
  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const scale = clamp(viewport.get().scale * scaleChange, minScale, maxScale);
    viewport.set(
      constrainViewport(zoomAboutPoint(viewport.get(), { x: focalX, y: focalY }, scale)),
    );
  });

  return { viewport, gesture: Gesture.Simultaneous(pan, pinch) };
}

/** Returns the viewport at `scale` that keeps the content under `point` in position. */
export function zoomAboutPoint(viewport: Viewport, point: Point, scale: number): Viewport {
  'worklet';
  const ratio = scale / viewport.scale;
  return {
    x: point.x - (point.x - viewport.x) * ratio,
    y: point.y - (point.y - viewport.y) * ratio,
    scale,
  };
}

/** Returns the transform for a Skia group, or for a view whose transform origin is its top left. */
export function toTransform({ x, y, scale }: Viewport): ViewportTransform {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { scale }];
}
