import { expoLocale } from './expoLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'ko-KR', regionCode: 'KR' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
}));

test('returns the language of the preferred locale', () => {
  expect(expoLocale.getLanguageTag()).toBe('ko-KR');
});

test('returns the region of the preferred locale', () => {
  expect(expoLocale.getRegionCode()).toBe('KR');
});
