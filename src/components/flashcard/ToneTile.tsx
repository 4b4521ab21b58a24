import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type TextVariant, type Tone, tones } from '../../styles/theme';
import { useColors } from '../../styles/useColors';
import Text from '../Text';

export type ToneTileProps = { title: string; caption: string; tone: Tone };

/** Four tiles must fit in one row of a 320-point screen. */
const MAX_FONT_SCALE = 1.25;

export default function ToneTile({
  title,
  caption,
  tone,
  titleVariant,
}: ToneTileProps & { titleVariant: TextVariant }): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const textProps = {
    color: foreground,
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant={titleVariant} {...textProps}>
        {title}
      </Text>
      <Text variant="caption" {...textProps}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
