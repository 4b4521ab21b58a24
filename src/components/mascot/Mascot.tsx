import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import MascotFace, { type MascotMood } from './MascotFace';

type MascotProps = { mood?: MascotMood; size?: number };

const LOWERED_ARMS = 'M56 128q-14 4-17 20M144 128q14 4 17 20';
const RAISED_ARMS = 'M56 126q-16-6-20-26M144 126q16-6 20-26';

/** The eraser. Its colors are the same in both appearances. */
export default function Mascot({ mood = 'default', size = 180 }: MascotProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Ellipse cx={102} cy={188} rx={50} ry={6} fill="#232842" opacity={0.1} />
        {mood === 'success' && (
          <>
            <Path d="M22 41q0 11 11 11q-11 0-11 11q0-11-11-11q11 0 11-11z" fill="#FFC23D" />
            <Path d="M176 27q0 9 9 9q-9 0-9 9q0-9-9-9q9 0 9-9z" fill="#5E82FF" />
            <Path d="M184 67q0 5 5 5q-5 0-5 5q0-5-5-5q5 0 5-5z" fill="#FF8FAB" />
          </>
        )}
        <G transform="rotate(-6 100 110)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={mood === 'success' ? RAISED_ARMS : LOWERED_ARMS}
            stroke="#4A6CF0"
            strokeWidth={10}
          />
          <Rect x={54} y={20} width={92} height={160} rx={28} fill="#FFA3B9" />
          <Path d="M66 46q2-13 15-15" stroke="#FFFFFF" strokeOpacity={0.6} strokeWidth={5} />
          <Path d="M50 112q0-6 6-6h88q6 0 6 6v54q0 16-16 16H66q-16 0-16-16z" fill="#5E82FF" />
          <Path d="M50 116h100v7H50z" fill="#FFFFFF" opacity={0.9} />
          <Path d="M86 152l10 10 19-21" stroke="#FFFFFF" strokeWidth={7} />
          <Ellipse cx={67} cy={88} rx={7} ry={4.5} fill="#FF7B9C" />
          <Ellipse cx={133} cy={88} rx={7} ry={4.5} fill="#FF7B9C" />
          <MascotFace mood={mood} />
        </G>
      </Svg>
    </View>
  );
}
