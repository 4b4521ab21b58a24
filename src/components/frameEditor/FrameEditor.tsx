import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { rotateSize } from '../../domain/capture/capture';
import { fitSize, type Frame } from '../../domain/geometry';
import type { ImageFile } from '../../domain/images';
import { setItem } from '../../lib/setItem';
import { useLayoutSize } from '../layout/useLayoutSize';
import { getFramePosition } from '../photo/framePosition';
import CropBackdrop from './CropBackdrop';
import type { FrameChange } from './frameEditing';
import FrameHandles from './FrameHandles';
import FrameToolbar from './FrameToolbar';
import RotatedPhoto from './RotatedPhoto';
import { TOUCH_MARGIN, useFrameDrag } from './useFrameDrag';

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
  const displaySize = fitSize(rotateSize(image, quarterTurns), bounds ?? { width: 0, height: 0 });
  const layout = { frames, activeIndex, displaySize };
  const { gesture, pendingChange, completedDragCount } = useFrameDrag(layout, onChange);
  const visibleFrames = pendingChange
    ? setItem(frames, pendingChange.index, pendingChange.frame)
    : frames;
  const activeFrame = pendingChange?.frame ?? (activeIndex === null ? null : frames[activeIndex]);

  return (
    <>
      <View onLayout={handleLayout} style={styles.stage}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.touchArea}>
            <View style={displaySize}>
              <RotatedPhoto image={image} quarterTurns={quarterTurns} displaySize={displaySize} />
              {hasBackdrop && activeFrame && <CropBackdrop frame={activeFrame} />}
              {visibleFrames.map((frame, index) => (
                // Remounting keeps the end of a drag from also counting as a press.
                <View key={`${completedDragCount}-${index}`} style={getFramePosition(frame)}>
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
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: TOUCH_MARGIN },
  touchArea: { position: 'absolute', padding: TOUCH_MARGIN },
});
