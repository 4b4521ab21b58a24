import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F6F7FB',
  card: '#FFFFFF',
  /** A card or a control inside a card or a sheet. */
  inset: '#F6F7FB',
  fill: '#ECEEF5',
  separator: '#E3E6EF',
  outline: '#B9BFD0',
  label: '#141A2E',
  secondaryLabel: '#5B6379',
  accent: '#3D5FE8',
  onAccent: '#FFFFFF',
  accentContainer: '#EDF1FF',
  accentMuted: '#CFD9FF',
  illustration: '#5E82FF',
  positive: '#0B7A55',
  positiveContainer: '#E1F7EE',
  warning: '#9A5600',
  warningContainer: '#FFF2DA',
  negative: '#C62849',
  negativeContainer: '#FFECF0',
  backdrop: 'rgba(14, 17, 32, 0.45)',
  shadow: 'rgba(20, 26, 46, 0.06)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E1120',
  card: '#191D31',
  inset: '#22273F',
  fill: '#252A43',
  separator: '#2B304B',
  outline: '#4C5375',
  label: '#F1F3FB',
  secondaryLabel: '#A3AAC2',
  accent: '#8FA8FF',
  onAccent: '#0E1120',
  accentContainer: '#232C57',
  accentMuted: '#34407A',
  illustration: '#5E82FF',
  positive: '#5FDCA9',
  positiveContainer: '#14352D',
  warning: '#FFC566',
  warningContainer: '#3A2E17',
  negative: '#FF8FA6',
  negativeContainer: '#401E2D',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

/** Pairs of a text color and its container, each with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'secondaryLabel', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  positive: { foreground: 'positive', background: 'positiveContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  negative: { foreground: 'negative', background: 'negativeContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** Fills of charts and graph nodes, in both appearances. `label` is the text on such a fill. */
export const chartColors = {
  positive: '#2EBD8A',
  warning: '#F5A623',
  negative: '#EF5B7C',
  blue: '#5E82FF',
  purple: '#A463F2',
  teal: '#14A5C6',
  gray: '#7A8499',
  label: lightColors.label,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { small: 10, input: 14, card: 20, hero: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  toast: 52,
  /** Excludes the bottom safe area. */
  tabBar: 60,
  /** Content is centered in a column of this width on tablets. */
  maxContentWidth: 640,
  /** Bottom padding that lets a list scroll clear of the floating capture button. */
  floatingButtonClearance: 96,
} as const;

export const durations = { short: 150, medium: 220 } as const;

/** Limits the system text size where the space cannot grow, such as in a header or a chart. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const fontFamilies = {
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 46, lineHeight: 52 },
  largeTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.5,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  problem: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  // A line height would shift the text of a single-line input on iOS.
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = Exclude<keyof typeof typography, 'input'>;
