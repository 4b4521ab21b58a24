import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FULL_FRAME } from '../../domain/capture/capture';
import type { Frame } from '../../domain/geometry';
import { darkColors } from '../../styles/theme';

/** Dims its parent everywhere but in `frame`. */
export default function CropBackdrop({ frame }: { frame: Frame }): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Path
          d={toPathData(FULL_FRAME) + toPathData(frame)}
          fill={darkColors.backdrop}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}

function toPathData({ left, top, width, height }: Frame): string {
  return `M${left} ${top}h${width}v${height}H${left}Z`;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
