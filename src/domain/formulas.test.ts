import fc from 'fast-check';

import { parseFormulaSegments, parseSourceSegments } from './formulas';

function getFormulas(text) {
  return parseFormulaSegments(text)
    .filter(({ type }) => type === 'formula')
    .map(({ value }) => value);
}

describe('parseFormulaSegments', () => {
  test('separates a formula from the text around it', () => {
    expect(parseFormulaSegments('So $k \\neq \\frac{2}{7}$.')).toStrictEqual([
      { type: 'text', value: 'So ' },
      { type: 'formula', value: 'k \\neq \\frac{2}{7}' },
      { type: 'text', value: '.' },
    ]);
  });

  test('returns no segments for empty text', () => {
    expect(parseFormulaSegments('')).toEqual([]);
  });

  test.each([
    ['$$x+1$$', ['x+1']],
    ['$$\nx+1\n$$', ['x+1']],
    ['\\(x+1\\)', ['x+1']],
    ['\\[ x+1 \\]', ['x+1']],
    ['Add \\ce{SO4^{2-}} ions', ['\\ce{SO4^{2-}}']],
    ['$a$$b$', ['a', 'b']],
    ['$5$ and $6$', ['5', '6']],
    ['$ x^2 $, $ y = mx + c $, $ n $ and $ f(x) $', ['x^2', 'y = mx + c', 'n', 'f(x)']],
    ['$ 2x + 3 = 7 $', ['2x + 3 = 7']],
    ['$2 ab + c$', ['2 ab + c']],
    ['$3+4=$ ____', ['3+4=']],
    ['2$\\times$3 and H$_2$O', ['\\times', '_2']],
    ['已知$x>0$，求$2x$的值', ['x>0', '2x']],
    ['$\\$5 + x$', ['\\$5 + x']],
    ['$$1 \\text{ if $x$}$$', ['1 \\text{ if $x$}']],
    ['\\[a \\\\[2pt] b\\]', ['a \\\\[2pt] b']],
  ])('finds the formulas in %j', (text, expected) => {
    expect(getFormulas(text)).toEqual(expected);
  });

  test.each([
    'A pen costs $3, so $x^2$ is the total',
    'It costs $3 ($x^2$ each)',
    'It costs $3 and $ x^2 $ is the area',
    'It costs 3$ and $x^2$ is the area',
    'Pay $5. Find \\(x^2\\) and pay $6',
    'Pay 5$ for \\(x^2\\) or 6$ for two',
    'Pay $5 for $$x^2$$',
    '花了$3，求$x^2$',
    '$\\frac{1}{$ and $x^2$',
  ])('finds only the formula beside a stray dollar sign in %j', (text) => {
    expect(getFormulas(text)).toEqual(['x^2']);
  });

  test.each([
    'A pen costs $3 and a book $12',
    'A pen costs $3 and a book 12$',
    '$5-$10',
    'Tom has $20. 2 + 2 = 4 $ each',
    '$3 + $4 = $7',
    '$3 + $4 = $____',
    '$12 ÷ 4 = $?',
    '$3 \\times 4 = $12',
    '$3\\times$4',
    '$.50 or $.75',
    '5$ and 6$',
    '5$+6$',
    '5 $ + 6 $ = 11 $',
    '$ 5 + 2 = $ 7',
    'US$5/HK$39',
    '\\$x\\$',
    '$x^2',
    '\\(x',
    '$$x$',
    '$$ $$',
    '$\\frac{1}{$',
    '$x}$',
    '\\ce{H2O',
  ])('keeps %j as typed', (text) => {
    expect(parseFormulaSegments(text)).toEqual([{ type: 'text', value: text }]);
  });
});

describe('parseSourceSegments', () => {
  test.each([
    ['$x$', false],
    ['\\(x\\)', false],
    ['$$x$$', true],
    ['\\[x\\]', true],
  ])('sets isDisplay of %j to %s', (source, isDisplay) => {
    expect(parseSourceSegments(source)).toEqual([
      { type: 'formula', value: 'x', source, isDisplay },
    ]);
  });

  test('preserves every character in the sources', () => {
    const unit = fc.constantFrom(...'$\\(){}[]x^2 \n', '\\ce{');

    fc.assert(
      fc.property(fc.string({ unit, size: 'medium' }), (text) => {
        const sources = parseSourceSegments(text).map(({ source }) => source);
        expect(sources.join('')).toBe(text);
      }),
    );
  });
});
