import type { ReactElement } from 'react';
import { View } from 'react-native';

import { convertFormulasToPlainText } from '../../domain/formulaPlainText';
import { parseSourceSegments } from '../../domain/formulas';
import type { ColorName, TextVariant } from '../../styles/theme';
import Text from '../Text';
import { buildParagraphs } from './formulaLayout';
import FormulaParagraph from './FormulaParagraph';
import { useFormulaRenderer } from './useFormulaRenderer';

type TypesetTextProps = { children: string; variant: TextVariant; color: ColorName };

/** Shows text that contains formulas, as its plain-text reading until MathJax has loaded. */
export default function TypesetText({ children, ...textProps }: TypesetTextProps): ReactElement {
  const renderer = useFormulaRenderer();
  const plainText = convertFormulasToPlainText(children);
  if (!renderer) return <Text {...textProps}>{plainText}</Text>;

  return (
    <View accessible role="math" accessibilityLabel={plainText}>
      {buildParagraphs(parseSourceSegments(children), renderer).map((paragraph, index) => (
        <FormulaParagraph key={index} paragraph={paragraph} {...textProps} />
      ))}
    </View>
  );
}
