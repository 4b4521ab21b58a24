import type { ReactElement } from 'react';
import { View } from 'react-native';

import { convertFormulasToPlainText } from '../../domain/tex/formulaPlainText';
import type { ColorName, TextVariant } from '../../styles/theme';
import Text from '../Text';
import FormulaParagraph from './FormulaParagraph';
import { useTypesetParagraphs } from './useTypesetParagraphs';

type TypesetTextProps = { children: string; variant: TextVariant; color: ColorName };

/** Shows text that contains formulas, as its plain-text reading until they are typeset. */
export default function TypesetText({ children, ...textProps }: TypesetTextProps): ReactElement {
  const paragraphs = useTypesetParagraphs(children);
  const plainText = convertFormulasToPlainText(children);
  if (!paragraphs) return <Text {...textProps}>{plainText}</Text>;

  return (
    <View accessible role="math" accessibilityLabel={plainText}>
      {paragraphs.map((paragraph, index) => (
        <FormulaParagraph key={index} paragraph={paragraph} {...textProps} />
      ))}
    </View>
  );
}
