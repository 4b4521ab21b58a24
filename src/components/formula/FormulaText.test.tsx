import { render, screen } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';

import { loadFormulaRenderer } from '../../lib/formula/renderFormula';
import FormulaText from './FormulaText';

beforeAll(() => loadFormulaRenderer());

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

test('shows the plain-text reading until many formulas are typeset', async () => {
  render(<FormulaText>$a^2$ $b^2$ $c^2$ $d^2$ $e^2$ $f^2$</FormulaText>);

  expect(screen.getByText('a² b² c² d² e² f²')).toBeVisible();
  expect(await screen.findByRole('math')).toBeVisible();
});

test('defers a text once others in the same render have used the time for formulas', () => {
  render(
    <>
      <FormulaText>$a^3$ $b^3$ $c^3$</FormulaText>
      <FormulaText>$d^3$ $e^3$ $f^3$</FormulaText>
    </>,
  );

  expect(screen.getByRole('math')).toHaveAccessibleName('a³ b³ c³');
});

test('does not show the previous formulas while a changed text is typeset', async () => {
  render(<FormulaText>$g^2$ $h^2$ $i^2$ $j^2$ $k^2$ $l^2$</FormulaText>);
  await screen.findByRole('math');

  screen.rerender(<FormulaText>$m^2$ $n^2$ $o^2$ $p^2$ $q^2$ $r^2$</FormulaText>);

  expect(screen.queryByRole('math')).toBeNull();
});
