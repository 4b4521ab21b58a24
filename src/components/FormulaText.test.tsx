import { render, screen } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';

import * as formulaRenderer from '../lib/renderFormula';
import FormulaText from './FormulaText';

beforeAll(() => formulaRenderer.loadFormulaRenderer());

test.each(['A pen costs $3 and a book $12', '$\\frac{1}{$', 'Try $\\unknown{x}$ again'])(
  'shows %j as typed',
  (text) => {
    render(<FormulaText>{text}</FormulaText>);

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('draws a formula in the color of the text', () => {
  render(<FormulaText color="accent">{'$k \\neq \\frac{2}{7}$'}</FormulaText>);

  expect(screen.UNSAFE_getByType(SvgXml).props.color).toBe('#3D5FE8');
});

test('labels typeset text with its plain-text reading', () => {
  render(<FormulaText>{'So $k \\neq \\frac{2}{7}$'}</FormulaText>);

  expect(screen.getByRole('math', { name: 'So k ≠ 2/7' })).toBeVisible();
});

test('shows the plain-text reading until MathJax has loaded', async () => {
  jest.spyOn(formulaRenderer, 'getLoadedFormulaRenderer').mockReturnValueOnce(null);

  render(<FormulaText>Solve $x^2$</FormulaText>);

  expect(screen.getByText('Solve x²')).toBeVisible();
  expect(await screen.findByRole('math')).toBeVisible();
});
