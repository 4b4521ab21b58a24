import type { ReactElement } from 'react';
import { View } from 'react-native';

type ColorDotProps = { color: string; size?: number };

export default function ColorDot({ color, size = 8 }: ColorDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
}
