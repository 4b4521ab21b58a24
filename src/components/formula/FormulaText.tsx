import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { parseFormulaSegments } from '../../domain/formulas';
import type { ColorName, TextVariant } from '../../styles/theme';
import Text from '../Text';
import TypesetText from './TypesetText';

type FormulaTextProps = {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  /** Layout only, such as margins or `flex`. */
  style?: StyleProp<ViewStyle>;
};

/** Shows text with its TeX formulas typeset. */
function FormulaText({
  children,
  variant = 'body',
  color = 'label',
  style,
}: FormulaTextProps): ReactElement {
  const hasFormula = parseFormulaSegments(children).some(({ type }) => type === 'formula');

  return hasFormula ? (
    <View style={style}>
      <TypesetText variant={variant} color={color}>
        {children}
      </TypesetText>
    </View>
  ) : (
    <Text variant={variant} color={color} style={style}>
      {children}
    </Text>
  );
}

export default memo(FormulaText);
