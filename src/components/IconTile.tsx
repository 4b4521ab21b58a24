import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones } from '../styles/theme';
import { useColors } from '../styles/useColors';
import Icon from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export default function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon icon={icon} size={18} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
