import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import Mascot from '../../../components/mascot/Mascot';
import { chartColors } from '../../../styles/theme';
import { useColors } from '../../../styles/useColors';

const WIDTH = 288;
const HEIGHT = 156;

/** The mascot at the center of a knowledge graph. */
export default function LockedIllustration(): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M144 80 48 40 16 100 66 130 144 80 228 22 268 68 236 122 144 80"
          fill="none"
          stroke={colors.accentMuted}
          strokeWidth={2.5}
        />
        <Circle cx={48} cy={40} r={22} fill={chartColors.negative} />
        <Circle cx={16} cy={100} r={10} fill={chartColors.positive} />
        <Circle cx={66} cy={130} r={14} fill={chartColors.warning} />
        <Circle cx={228} cy={22} r={12} fill={chartColors.positive} />
        <Circle cx={268} cy={68} r={18} fill={chartColors.warning} />
        <Circle cx={236} cy={122} r={15} fill={chartColors.negative} />
      </Svg>
      <View style={styles.mascot}>
        <Mascot size={140} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  mascot: { position: 'absolute' },
});
