import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../../components/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/theme';
import { computeDonutArcs, type DonutSegment, sumSegments } from '../logic/donutArcs';

const DIAMETER = 148;
const STROKE_WIDTH = 22;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Decorative: its legend carries the values for screen readers. */
export default function DonutChart({ segments }: { segments: DonutSegment[] }): ReactElement {
  return (
    <View aria-hidden style={styles.chart}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.ring}>
        {computeDonutArcs(segments, CIRCUMFERENCE).map(({ color, offset, length }) => (
          <Circle
            key={color}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            strokeDashoffset={-offset}
          />
        ))}
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {sumSegments(segments)}
      </Text>
      <Text variant="caption" color="secondaryLabel" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        in total
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // The stroke of an SVG circle starts at its right; the chart starts at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
