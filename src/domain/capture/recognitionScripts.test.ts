import { getDefaultRecognitionScript } from './recognitionScripts';

test.each([
  ['zh-Hant-TW', 'Chinese'],
  ['ja', 'Japanese'],
  ['ko-KR', 'Korean'],
  ['hi-IN', 'Devanagari'],
  ['fr-FR', 'Latin'],
])('the default script of %s is %s', (languageTag, expected) => {
  expect(getDefaultRecognitionScript(languageTag)).toBe(expected);
});
