import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../styles/theme';
import { useColors } from '../styles/useColors';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export default function Icon({ icon: Glyph, size = 20, color = 'label' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
