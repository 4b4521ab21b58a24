import { renderFormula } from './renderFormula';

test('measures a formula in em', async () => {
  expect(await renderFormula('k \\neq \\frac{2}{7}')).toMatchObject({
    width: expect.closeTo(3, 1),
    height: expect.closeTo(1.43, 1),
    depth: expect.closeTo(0.44, 1),
  });
});

test('sets a display fraction at full size', async () => {
  expect((await renderFormula('\\frac{2}{7}', true)).height).toBeCloseTo(2.34, 1);
});

test.each([
  '\\ce{2H2 + O2 ->[heat] 2H2O}',
  '\\begin{cases} x=1 \\\\ y=2 \\end{cases}',
  '\\begin{align} x &= 1 \\tag{1} \\end{align}',
  '\\boxed{\\cancel{x} \\boldsymbol{v}}',
  '\\textcolor{red}{90\\degree}',
  'x = ____',
])('draws %j', async (tex) => {
  expect((await renderFormula(tex, true)).svg).toContain('<path');
});

test.each([
  '\\frac{1}',
  '\\unknown',
  '\\begin{alignat}{1000000}a\\end{alignat}',
  '\\href{page}{x}',
  '\\require{html}',
  '\\def\\a{\\a}\\a',
  '\\mmlToken{mi}[href="page"]{x}',
  '\\rule{999em}{999em}',
])('returns null for %j', async (tex) => {
  expect(await renderFormula(tex)).toBeNull();
});

test('returns null for TeX of more than 1,000 characters', async () => {
  expect(await renderFormula('x'.padEnd(1001))).toBeNull();
});

test('does not carry a declared operator into the next formula', async () => {
  await renderFormula('\\DeclareMathOperator{\\custom}{custom}');

  expect(await renderFormula('\\custom')).toBeNull();
});

test('draws what follows a percent sign', async () => {
  const { svg } = await renderFormula('5%+1');

  expect(svg.match(/<path/g)).toHaveLength(4);
});

test('keeps CJK characters as SVG text', async () => {
  expect((await renderFormula('\\text{米}')).svg).toContain('>米</text>');
});

test('emits no markup from the text of a formula', async () => {
  const { svg } = await renderFormula('\\text{<img src="x">}');

  expect(new Set(svg.match(/<\w+/g))).toEqual(new Set(['<svg', '<path']));
});

test('draws a stretched bar without a nested svg element', async () => {
  const { svg } = await renderFormula('\\overline{ABC}');

  expect(svg.match(/<svg/g)).toHaveLength(1);
});

test('returns the cached result for a repeated formula', async () => {
  expect(await renderFormula('y^2')).toBe(await renderFormula('y^2'));
});

test('evicts the oldest result after 300 other formulas', async () => {
  const firstResult = await renderFormula('z');
  await Promise.all(Array.from({ length: 300 }, (_, index) => renderFormula(String(index))));

  expect(await renderFormula('z')).not.toBe(firstResult);
});
