import type { ReactElement } from 'react';
import { View } from 'react-native';

import ColorDot from '../../../components/ColorDot';
import Field from '../../../components/controls/Field';
import Touchable from '../../../components/controls/Touchable';
import { LABEL_COLORS } from '../../../domain/labels';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, sizes } from '../../../styles/theme';

/** In the order of `LABEL_COLORS`. */
const COLOR_NAMES = ['Blue', 'Orange', 'Green', 'Purple', 'Pink', 'Teal', 'Gold', 'Slate'];

type ColorPickerProps = { selectedColor: string; onSelect(color: string): void };

export default function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  const styles = useStyles();

  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {LABEL_COLORS.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[index]}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={[styles.swatch, color === selectedColor && styles.selected]}
          >
            <ColorDot color={color} size={32} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.label },
}));
