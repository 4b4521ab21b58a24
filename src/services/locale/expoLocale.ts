import { getLocales } from 'expo-localization';

import type { Locale } from './locale';

export const expoLocale: Locale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getRegionCode: () => getLocales()[0].regionCode,
};
