import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { useColors } from '../../styles/useColors';

const CELL_SIZE = 20;

/** Fills its parent with dotted paper. */
export default function DotGrid(): ReactElement {
  const colors = useColors();
  const patternId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={CELL_SIZE} height={CELL_SIZE} patternUnits="userSpaceOnUse">
          <Circle cx={CELL_SIZE / 2} cy={CELL_SIZE / 2} r={1.2} fill={colors.separator} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
