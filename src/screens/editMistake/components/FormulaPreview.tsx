import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import FormulaText from '../../../components/formula/FormulaText';
import Card from '../../../components/layout/Card';
import Text from '../../../components/Text';
import { parseFormulaSegments } from '../../../domain/formulas';
import { radii, spacing } from '../../../styles/theme';

/** Shows `text` typeset, when it contains a formula. */
export default function FormulaPreview({ text }: { text: string }): ReactElement | null {
  const deferredText = useDeferredValue(text);
  if (!parseFormulaSegments(deferredText).some(({ type }) => type === 'formula')) return null;

  return (
    <Card style={styles.preview}>
      <Text variant="badge" color="secondaryLabel">
        Preview
      </Text>
      <FormulaText>{deferredText}</FormulaText>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
});
