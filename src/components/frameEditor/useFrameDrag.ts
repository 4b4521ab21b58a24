import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Point } from '../../domain/geometry';
import { spacing } from '../../styles/theme';
import { applyDrag, type FrameChange, type FrameLayout } from './frameEditing';

/** The gesture's view extends this far beyond the photo, so that a handle on its edge can be grabbed. */
export const TOUCH_MARGIN = spacing.xl;

const MIN_DRAG_DISTANCE = 8;

type FrameDrag = {
  gesture: PanGesture;
  /** The result of the drag in progress. */
  pendingChange: FrameChange | null;
  completedDragCount: number;
};

/** Calls `onChange` once, when a drag ends. */
export function useFrameDrag(
  layout: FrameLayout,
  onChange: (change: FrameChange) => void,
): FrameDrag {
  const [completedDragCount, setCompletedDragCount] = useState(0);
  // The event's translation counts from the activation, when the touch may have left its edge.
  const [origin, setOrigin] = useState<Point | null>(null);
  const [position, setPosition] = useState<Point | null>(null);

  function getChange({ x, y }: Point): FrameChange | null {
    if (!origin) return null;
    const { width, height } = layout.displaySize;
    return applyDrag(
      layout,
      { x: (origin.x - TOUCH_MARGIN) / width, y: (origin.y - TOUCH_MARGIN) / height },
      { x: (x - origin.x) / width, y: (y - origin.y) / height },
    );
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => setOrigin({ x, y }))
    .onUpdate(({ x, y }) => setPosition({ x, y }))
    .onEnd((event, isCompleted) => {
      const change = getChange(event);
      if (!isCompleted || !change) return;
      setCompletedDragCount((count) => count + 1);
      onChange(change);
    })
    .onFinalize(() => {
      setOrigin(null);
      setPosition(null);
    });

  return { gesture, pendingChange: position && getChange(position), completedDragCount };
}
