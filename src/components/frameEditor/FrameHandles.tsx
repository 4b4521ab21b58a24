import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Frame } from '../../domain/geometry';
import { lightColors, radii } from '../../styles/theme';
import { getFramePosition } from '../photo/framePosition';

const HANDLE_SIZE = 16;
const OFFSET = -HANDLE_SIZE / 2;
const CORNERS = [
  { left: OFFSET, top: OFFSET },
  { right: OFFSET, top: OFFSET },
  { left: OFFSET, bottom: OFFSET },
  { right: OFFSET, bottom: OFFSET },
];

/** Decorative: `applyDrag` finds the dragged edge from the position of the touch. */
export default function FrameHandles({ frame }: { frame: Frame }): ReactElement {
  return (
    <View style={[getFramePosition(frame), styles.container]}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.handle, corner]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: lightColors.accent,
    backgroundColor: lightColors.card,
  },
});
