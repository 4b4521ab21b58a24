import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const EMPTY_PATH = 'M0 0';

type Drawing = {
  /** SVG path data. It changes on the UI thread, so drawing never waits for a render. */
  path: SharedValue<string>;
  /** The greatest y coordinate of the finished strokes, or null when there are none. */
  maxY: number | null;
  gesture: PanGesture;
  clearDrawing(): void;
};

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function useDrawing(isEnabled: boolean): Drawing {
  const path = useSharedValue(EMPTY_PATH);
  const touchMaxY = useSharedValue(0);
  const [maxY, setMaxY] = useState<number | null>(null);

  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .enabled(isEnabled)
    .maxPointers(1)
    // Activates before the enclosing scroll view reaches its own threshold.
    .minDistance(0)
    .onBegin(({ x, y }) => {
      // The short segment makes a tap visible as a dot.
      path.set(`${path.get()}M${formatPoint(x, y)}h0.1`);
      touchMaxY.set(Math.max(touchMaxY.get(), y));
    })
    .onChange(({ x, y, changeX, changeY }) => {
      // Curves between the midpoints of successive touches join without corners.
      const previousPoint = formatPoint(x - changeX, y - changeY);
      const midpoint = formatPoint(x - changeX / 2, y - changeY / 2);
      path.set(`${path.get()}Q${previousPoint} ${midpoint}`);
      touchMaxY.set(Math.max(touchMaxY.get(), y));
    })
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) path.set(`${path.get()}L${formatPoint(x, y)}`);
    })
    .onFinalize(() => {
      scheduleOnRN(setMaxY, touchMaxY.get());
    });

  function clearDrawing(): void {
    path.set(EMPTY_PATH);
    touchMaxY.set(0);
    setMaxY(null);
  }

  return { path, maxY, gesture, clearDrawing };
}
