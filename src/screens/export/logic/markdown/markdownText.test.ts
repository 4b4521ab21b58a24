import fc from 'fast-check';
import { marked } from 'marked';

import { extractText } from '../../../../../test/helpers/export';
import { parseFormulaSegments } from '../../../../domain/formulas';
import { convertToMarkdown } from './markdownText';

const renderText = (text) => extractText(marked.parse(convertToMarkdown(text))).trimEnd();
const removeWhitespace = (text) => text.replace(/\s/g, '');

test.each([
  'p<q and r>s & t',
  '# of roots',
  '2*3*4',
  'a_1 + b_1 and __init__',
  '1. first\n2) second',
  '- 5\n+ 3\n---',
  'x\n=',
  'if x:\n    return `y`',
  '| a | b |\n|---|---|',
  '[0, 1](2) ~~3~~ &amp;',
  '<script>alert(1)</script>',
  'https://example.com/a_b and www.example.com/~c',
  'A pen costs $3 and a book $12',
  '$\\frac{1}{$',
])('%j renders as typed', (text) => {
  expect(renderText(text)).toBe(text);
});

test('every character of text without a formula is visible when rendered', () => {
  const unit = fc.constantFrom(...'a1 \t\n\r!"#%&\'()*+,-./:;<=>?@[\\]^_`{|}~', 'www.', 'http://');
  const plainText = fc
    .string({ unit, maxLength: 30 })
    .filter((text) => parseFormulaSegments(text).every(({ type }) => type === 'text'));

  fc.assert(
    fc.property(plainText, (text) => {
      expect(removeWhitespace(renderText(text))).toBe(removeWhitespace(text));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['$k \\neq \\frac{2}{7}$', '$k \\neq \\frac{2}{7}$'],
  ['\\( a_1 \\)', '$a_1$'],
  ['\\[\nx^2\n- 1\n\\]', '$$x^2 - 1$$'],
  ['\\ce{H2O}', '$\\ce{H2O}$'],
])('keeps the formula %j as %j', (text, expected) => {
  expect(convertToMarkdown(text)).toBe(expected);
});

test('a formula opens no HTML tag in a renderer without formulas', () => {
  expect(renderText('$a<b>c^2$')).toBe('$a< b>c^2$');
});
