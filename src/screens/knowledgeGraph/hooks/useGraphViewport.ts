import { useCallback, useEffect, useMemo } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';

import { usePanZoom, type Viewport } from '../../../components/gestures/usePanZoom';
import type { Point, Size } from '../../../domain/geometry';
import { durations } from '../../../styles/theme';
import {
  centerViewport,
  constrainGraphOffset,
  fitViewport,
  PANEL_HEIGHT_FRACTION,
} from '../logic/graphViewport';

const MAX_SCALE = 3;
const MIN_FOCUS_SCALE = 1;
const TIMING = { duration: durations.medium };

type GraphViewport = {
  viewport: SharedValue<Viewport>;
  gesture: ComposedGesture;
  minScale: number;
  fitToScreen(): void;
  /** Centers `point` in the area above the panel, at a readable scale. */
  focusPoint(point: Point): void;
};

/** Starts fitted to `bounds`, and fits again when either size changes. */
export function useGraphViewport({ width, height }: Size, bounds: Size): GraphViewport {
  const { width: boundsWidth, height: boundsHeight } = bounds;
  const fittedViewport = useMemo(
    () => fitViewport({ width, height }, { width: boundsWidth, height: boundsHeight }),
    [width, height, boundsWidth, boundsHeight],
  );

  function constrainViewport({ x, y, scale }: Viewport): Viewport {
    'worklet';
    return {
      x: constrainGraphOffset(x, width * scale, boundsWidth),
      y: constrainGraphOffset(y, height * scale, boundsHeight),
      scale,
    };
  }

  const minScale = fittedViewport.scale;
  const { viewport, gesture } = usePanZoom({
    initialViewport: fittedViewport,
    minScale,
    maxScale: MAX_SCALE,
    constrainViewport,
  });

  const fitToScreen = useCallback(
    () => viewport.set(withTiming(fittedViewport, TIMING)),
    [viewport, fittedViewport],
  );
  useEffect(fitToScreen, [fitToScreen]);

  function focusPoint(point: Point): void {
    const visibleSize = { width: boundsWidth, height: boundsHeight * (1 - PANEL_HEIGHT_FRACTION) };
    const scale = Math.max(viewport.get().scale, MIN_FOCUS_SCALE);
    viewport.set(withTiming(centerViewport(point, visibleSize, scale), TIMING));
  }

  return { viewport, gesture, minScale, fitToScreen, focusPoint };
}
