import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type TextVariant } from '../../styles/theme';
import Text from '../Text';
import Formula from './Formula';
import { type InlineItem, type Paragraph, splitIntoWords } from './formulaLayout';

type FormulaParagraphProps = { paragraph: Paragraph; variant: TextVariant; color: ColorName };

/**
 * Lays out words and formulas as a wrapping row. A view nested in `Text` cannot serve: iOS and
 * Android put its bottom edge on the baseline and never grow a line past its `lineHeight`.
 */
export default function FormulaParagraph({
  paragraph: { items, isDisplay },
  ...textProps
}: FormulaParagraphProps): ReactElement {
  if (items.every((item) => typeof item === 'string')) {
    // The space gives a blank line its height.
    return <Text {...textProps}>{items.join('') || ' '}</Text>;
  }

  function renderItem(item: InlineItem, index: number): ReactElement {
    return typeof item === 'string' ? (
      <Text key={index} style={styles.text} {...textProps}>
        {item}
      </Text>
    ) : (
      <Formula key={index} formula={item} {...textProps} />
    );
  }

  return (
    <View style={[styles.paragraph, isDisplay && styles.display]}>
      {splitIntoWords(items).map((word, index) => (
        <View key={index} style={styles.word}>
          {word.map(renderItem)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  display: { justifyContent: 'center', paddingVertical: spacing.sm },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  text: { flexShrink: 1 },
});
