import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { RenderedFormula } from '../../lib/formula/formulaSvg';
import { type ColorName, type TextVariant, typography } from '../../styles/theme';
import { useColors } from '../../styles/useColors';

type FormulaProps = { formula: RenderedFormula; variant: TextVariant; color: ColorName };

/** The distance from a line's center down to its baseline: Figtree's (ascent − descent) / 2. */
const BASELINE_OFFSET_EM = 0.35;
/** A formula that would have to shrink below this scale to fit scrolls instead. */
const MIN_SCALE = 0.75;

/** Draws `formula` so that it is on the baseline of any text with which it is vertically centered. */
export default function Formula({ formula, variant, color }: FormulaProps): ReactElement {
  const colors = useColors();
  const fontSize = typography[variant].fontSize * useWindowDimensions().fontScale;
  const [isScrollable, setIsScrollable] = useState(false);

  const width = formula.width * fontSize;
  const height = formula.height * fontSize;
  const extentBelowCenter = (formula.depth + BASELINE_OFFSET_EM) * fontSize;
  const extentAboveCenter = height - extentBelowCenter;
  const paddingTop = Math.max(extentBelowCenter - extentAboveCenter, 0);
  const paddingBottom = Math.max(extentAboveCenter - extentBelowCenter, 0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setIsScrollable(nativeEvent.layout.width < width * MIN_SCALE);
  }

  const image = (
    <SvgXml
      xml={formula.svg}
      color={colors[color]}
      width={isScrollable ? width : '100%'}
      // react-native-svg truncates a fractional height, which would shrink the formula.
      height={Math.ceil(height)}
      // Replaces the markup's own style, which is CSS for HTML documents.
      style={null}
    />
  );
  return (
    <View style={{ width, flexShrink: 1, paddingTop, paddingBottom }} onLayout={handleLayout}>
      {isScrollable ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          {image}
        </ScrollView>
      ) : (
        image
      )}
    </View>
  );
}
