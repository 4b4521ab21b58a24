import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from './locale';

export const expoLocale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
