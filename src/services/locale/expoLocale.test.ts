import { expoLocale } from './expoLocale';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: false }],
  getLocales: () => [
    { languageTag: 'ko-KR', regionCode: 'KR' },
    { languageTag: 'en-US', regionCode: 'US' },
  ],
}));

test('returns the language of the preferred locale', () => {
  expect(expoLocale.getLanguageTag()).toBe('ko-KR');
});

test('follows the 24-hour setting of the device', () => {
  expect(expoLocale.uses24HourClock()).toBe(false);
});

test('returns the region of the preferred locale', () => {
  expect(expoLocale.getRegionCode()).toBe('KR');
});
