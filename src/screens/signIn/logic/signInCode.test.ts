import { parseCodeInput } from './signInCode';

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['deletes the last digit of a complete code', '482913', '48291', '48291'],
  ['ignores a typed letter', '48', '48a', '48'],
  ['reads a code pasted with spaces', '', ' 482 913\n', '482913'],
  ['reads a code pasted with its sentence', '', 'Code: 482913. Valid for 10 minutes.', '482913'],
  ['reads full-width digits', '', '４８２９１３', '482913'],
  ['replaces a partial code with a pasted one', '11', '11482913', '482913'],
  ['replaces a complete code with a pasted one', '111111', '111111482913', '482913'],
  ['starts again when a digit follows a complete code', '111111', '1111114', '4'],
])('%s', (_name, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});
