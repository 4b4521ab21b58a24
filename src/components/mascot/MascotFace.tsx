import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

export type MascotMood = 'default' | 'success' | 'idle' | 'error';

const LINE_COLOR = '#232842';

const openEyes = [79, 121].map((centerX) => (
  <G key={centerX}>
    <Ellipse cx={centerX} cy={68} rx={12} ry={13.5} fill="#FFFFFF" />
    <Ellipse cx={centerX + 1} cy={69} rx={7.5} ry={9} fill={LINE_COLOR} />
    <Circle cx={centerX + 3.5} cy={65} r={2.6} fill="#FFFFFF" />
  </G>
));

export default function MascotFace({ mood }: { mood: MascotMood }): ReactElement {
  switch (mood) {
    case 'default':
      return (
        <>
          {openEyes}
          <Path d="M92 88q8 8 16 0" stroke={LINE_COLOR} strokeWidth={3.5} />
        </>
      );
    case 'error':
      return (
        <>
          {openEyes}
          <Path d="M68 50l17-5M132 50l-17-5M92 93q8-7 16 0" stroke={LINE_COLOR} strokeWidth={3.5} />
        </>
      );
    case 'idle':
      return (
        <Path
          d="M69 69q10 10 20 0M111 69q10 10 20 0M96 90q4 3 8 0"
          stroke={LINE_COLOR}
          strokeWidth={4}
        />
      );
    case 'success':
      return (
        <>
          <Path d="M69 72q10-13 20 0M111 72q10-13 20 0" stroke={LINE_COLOR} strokeWidth={4} />
          <Path d="M89 83h22q-1 15-11 15t-11-15z" fill={LINE_COLOR} />
          <Path d="M94 95q6-6 12 0q-6 5-12 0z" fill="#FF6F91" />
        </>
      );
  }
}
