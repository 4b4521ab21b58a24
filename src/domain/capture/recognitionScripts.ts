export const RECOGNITION_SCRIPTS = [
  'Latin',
  'Chinese',
  'Japanese',
  'Korean',
  'Devanagari',
] as const;
export type RecognitionScript = (typeof RECOGNITION_SCRIPTS)[number];

const SCRIPTS_BY_LANGUAGE: Record<string, RecognitionScript> = {
  zh: 'Chinese',
  yue: 'Chinese',
  ja: 'Japanese',
  ko: 'Korean',
  hi: 'Devanagari',
  mr: 'Devanagari',
  ne: 'Devanagari',
  sa: 'Devanagari',
};

/** `languageTag` is a BCP 47 tag such as `zh-Hans-CN`. */
export function getDefaultRecognitionScript(languageTag: string): RecognitionScript {
  const [language = ''] = languageTag.split('-');
  return SCRIPTS_BY_LANGUAGE[language] ?? 'Latin';
}
