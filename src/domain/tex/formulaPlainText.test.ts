import { convertFormulasToPlainText } from './formulaPlainText';

test.each([
  ['Solve $2x^2 - 5x = \\frac{1}{2}$', 'Solve 2x² − 5x = 1/2'],
  ['$k \\neq \\frac{2}{7}$', 'k ≠ 2/7'],
  ['$\\frac{-b \\pm \\sqrt{b^2 - 4ac}}{2a}$', '(−b ± √(b² − 4ac))/(2a)'],
  ['$\\dfrac12x$', '1/2 x'],
  ['$2\\frac{1}{3}$', '2 1/3'],
  ['$\\frac{dy}{dx}$', 'dy/dx'],
  ['$\\sqrt[3]{8}$', '³√8'],
  ['$2\\pi r\\Delta\\theta$', '2πrΔθ'],
  ['$a_{n+1} = 10^{-3}$', 'aₙ₊₁ = 10⁻³'],
  ['$e^{a+b} v_{\\text{max}}$', 'e^(a+b) v_max'],
  ['$x_\\mathrm{max}$', 'x_max'],
  ['$A\\xrightarrow{k}B$', 'A →(k) B'],
  ['$90^\\circ$', '90°'],
  ['$\\sin x + \\cos^2 x$', 'sin x + cos² x'],
  ['$a\\sin\\theta\\cos\\theta$', 'a sin θ cos θ'],
  ['$\\left(x\\right)\\left.y\\right|$', '(x)y|'],
  ['$5\\,\\text{half-lives}$', '5 half-lives'],
  ['$\\{1\\} \\cup \\mathbb{R}, 50\\%$', '{1} ∪ R, 50%'],
  ['$a \\not= b$', 'a ≠ b'],
  ['$x^2 = ____$', 'x² = ____'],
  ['$$\\begin{cases} x=1 \\\\ y=2 \\end{cases}$$', 'x=1; y=2'],
  ['$\\begin{pmatrix} 1 & 2 \\\\ 3 & 4 \\end{pmatrix}$', '[1 2; 3 4]'],
  ['\\ce{2H2 + O2 -> 2H2O}', '2H₂ + O₂ → 2H₂O'],
  ['$\\ce{H2SO4 <=> 2H+ + SO4^2-}$', 'H₂SO₄ ⇌ 2H⁺ + SO₄²⁻'],
  ['$\\constructor{x}$', 'constructor x'],
])('reads %j as %j', (text, expected) => {
  expect(convertFormulasToPlainText(text)).toBe(expected);
});

test.each(['x^2 - 1', 'A pen costs $3 and a book $12', '$\\frac{1}{$'])(
  'leaves %j unchanged',
  (text) => {
    expect(convertFormulasToPlainText(text)).toBe(text);
  },
);

test('converts deeply nested groups without overflowing the stack', () => {
  const text = `$${'{'.repeat(20_000)}x${'}'.repeat(20_000)}$`;

  expect(convertFormulasToPlainText(text)).toBe('x');
});
