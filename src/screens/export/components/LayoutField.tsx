import type { ReactElement } from 'react';
import { View } from 'react-native';

import Field from '../../../components/controls/Field';
import Touchable from '../../../components/controls/Touchable';
import Text from '../../../components/Text';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/theme';
import type { PdfLayout } from '../logic/exportRequest';
import LayoutPreview from './LayoutPreview';

const LAYOUT_CHOICES = [
  { layout: 'notebook', name: 'Notebook', description: 'Answers and notes' },
  { layout: 'practiceSheet', name: 'Practice sheet', description: 'Answers at the end' },
] as const;

type LayoutFieldProps = { selectedLayout: PdfLayout; onSelect(layout: PdfLayout): void };

export default function LayoutField({ selectedLayout, onSelect }: LayoutFieldProps): ReactElement {
  const styles = useStyles();

  return (
    <Field label="Layout">
      <View role="radiogroup" aria-label="Layout" style={styles.cards}>
        {LAYOUT_CHOICES.map(({ layout, name, description }) => (
          <Touchable
            key={layout}
            role="radio"
            aria-checked={layout === selectedLayout}
            onPress={() => onSelect(layout)}
            style={[styles.card, layout === selectedLayout && styles.selected]}
          >
            <LayoutPreview layout={layout} />
            <Text variant="bodyStrong" align="center" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="secondaryLabel" align="center">
              {description}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { flexDirection: 'row', gap: spacing.md },
  card: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  name: { marginTop: spacing.sm },
}));
