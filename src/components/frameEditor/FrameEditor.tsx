import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { rotateSize } from '../../domain/capture';
import { fitSize, type Frame } from '../../domain/geometry';
import type { ImageFile } from '../../domain/images';
import { setItem } from '../../lib/setItem';
import { spacing } from '../../styles/theme';
import { useLayoutSize } from '../layout/useLayoutSize';
import { getFramePosition } from '../photo/framePosition';
import CropBackdrop from './CropBackdrop';
import { applyDrag, type FrameChange } from './frameEditing';
import FrameHandles from './FrameHandles';
import FrameToolbar from './FrameToolbar';
import RotatedPhoto from './RotatedPhoto';

/** Room around the photo for grabbing a handle on its edge. */
const MARGIN = spacing.xl;
const MIN_DRAG_DISTANCE = 6;

type FrameEditorProps = {
  image: ImageFile;
  quarterTurns?: number;
  /** In fractions of the rotated image. */
  frames: Frame[];
  /** The frame that has handles, and that the step buttons adjust. */
  activeIndex: number | null;
  hint: string;
  /** Dims the photo outside the active frame. */
  hasBackdrop?: boolean;
  /** Fills the frame at `index`, which is `frames.length` while a frame is being drawn. */
  renderFrame(index: number): ReactNode;
  onChange(change: FrameChange): void;
};

/** A photo on which frames are drawn, moved and resized, by dragging or with buttons. */
export default function FrameEditor({
  image,
  quarterTurns = 0,
  frames,
  activeIndex,
  hint,
  hasBackdrop = false,
  renderFrame,
  onChange,
}: FrameEditorProps): ReactElement {
  const [bounds, handleLayout] = useLayoutSize();
  const [pendingChange, setPendingChange] = useState<FrameChange | null>(null);
  // Part of each frame's key: remounting keeps the end of a drag from also counting as a press.
  const [dragCount, setDragCount] = useState(0);
  const displaySize = fitSize(rotateSize(image, quarterTurns), bounds ?? { width: 0, height: 0 });
  const layout = { frames, activeIndex, displaySize };
  const visibleFrames = pendingChange
    ? setItem(frames, pendingChange.index, pendingChange.frame)
    : frames;
  const activeFrame = pendingChange?.frame ?? (activeIndex === null ? null : frames[activeIndex]);

  function getChange({
    x,
    y,
    translationX,
    translationY,
  }: PanGestureHandlerEventPayload): FrameChange {
    const { width, height } = displaySize;
    const origin = {
      x: (x - translationX - MARGIN) / width,
      y: (y - translationY - MARGIN) / height,
    };
    return applyDrag(layout, origin, { x: translationX / width, y: translationY / height });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate((event) => setPendingChange(getChange(event)))
    .onEnd((event, isCompleted) => {
      setDragCount(dragCount + 1);
      if (isCompleted) onChange(getChange(event));
    })
    .onFinalize(() => setPendingChange(null));

  return (
    <>
      <View onLayout={handleLayout} style={styles.stage}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.touchArea}>
            <View style={displaySize}>
              <RotatedPhoto image={image} quarterTurns={quarterTurns} displaySize={displaySize} />
              {hasBackdrop && activeFrame && <CropBackdrop frame={activeFrame} />}
              {visibleFrames.map((frame, index) => (
                <View key={`${dragCount}-${index}`} style={getFramePosition(frame)}>
                  {renderFrame(index)}
                </View>
              ))}
              {bounds && activeFrame && <FrameHandles frame={activeFrame} />}
            </View>
          </View>
        </GestureDetector>
      </View>
      <FrameToolbar hint={hint} layout={layout} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: MARGIN },
  touchArea: { position: 'absolute', padding: MARGIN },
});
