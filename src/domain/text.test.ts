import { countCharacters, normalizeName, normalizeSearchText } from './text';

test.each([
  ['Théorème de Thalès', 'theoreme de thales'],
  ['x² + 10⁻³', 'x^2 + 10^-3'],
  ['H₂O', 'h2o'],
  ['3 × (y − 4) ≤ ½', '3 * (y - 4) <= 1/2'],
  ['a ≠ b', 'a != b'],
  ['Hooke’s “law”', 'hooke\'s "law"'],
  ['Straße', 'strasse'],
  ['ＡＢＣ（１）', 'abc(1)'],
  ['이차방정식'.normalize('NFD'), '이차방정식'],
  ['ベクトル', 'ベクトル'],
  ['  two\r\n\u00a0lines\u200b ', 'two lines'],
])('normalizeSearchText maps %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  [' Équations ', 'équations'],
  ['Équations'.normalize('NFD'), 'équations'],
  ['Chain \u00a0 Rule', 'chain rule'],
  ['Hooke’s law', "hooke's law"],
  ['Ｍａｔｈ', 'math'],
  ['x²', 'x²'],
])('normalizeName maps %j to %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('𝑥=1')).toBe(3);
});
