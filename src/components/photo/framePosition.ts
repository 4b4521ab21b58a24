import type { ViewStyle } from 'react-native';

import type { Frame } from '../../domain/geometry';

/** Positions a view at `frame`, which is in fractions of its parent. It needs no measurement. */
export function getFramePosition({ left, top, width, height }: Frame): ViewStyle {
  return {
    position: 'absolute',
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
