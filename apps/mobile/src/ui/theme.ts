import { type TextStyle, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  panel: '#F3F3F0',
  pressed: '#E4E4DF',
  hairline: '#DCDCD7',
  outline: '#85857F',
  text: '#121212',
  muted: '#5C5C57',
  accent: '#FFD60A',
  onAccent: '#121212',
  masthead: '#FFD60A',
  mastheadTitle: '#121212',
  bar: '#121212',
  onBar: '#C9C9C2',
  scrim: 'rgba(0, 0, 0, 0.55)',
  positive: '#11703A',
  warning: '#9A4E00',
  danger: '#C0221A',
  info: '#0F5CC0',
  positivePanel: '#E1F4E7',
  warningPanel: '#FFF1CC',
  dangerPanel: '#FDE7E4',
  infoPanel: '#E4EFFC',
  blue: '#1668D6',
  green: '#178A48',
  orange: '#D96A00',
  red: '#DB2F25',
  violet: '#8545CF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type Tone = 'positive' | 'warning' | 'danger' | 'info';

const DARK_COLORS: Colors = {
  background: '#0E0E0D',
  panel: '#1C1C1A',
  pressed: '#2C2C29',
  hairline: '#343431',
  outline: '#7C7C76',
  text: '#F5F5F0',
  muted: '#A9A9A1',
  accent: '#FFD60A',
  onAccent: '#121212',
  masthead: '#24241F',
  mastheadTitle: '#FFD60A',
  bar: '#24241F',
  onBar: '#C9C9C2',
  scrim: 'rgba(0, 0, 0, 0.72)',
  positive: '#5FD68B',
  warning: '#FFB340',
  danger: '#FF8478',
  info: '#7DB7FF',
  positivePanel: '#12291B',
  warningPanel: '#30230A',
  dangerPanel: '#351613',
  infoPanel: '#122238',
  blue: '#5AA9F5',
  green: '#4CC777',
  orange: '#FF9442',
  red: '#FF6B61',
  violet: '#C68CF5',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = 3;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 760;
/** From this window width, tabs become a side rail and sheets become centred dialogs. */
export const WIDE_LAYOUT_WIDTH = 900;
/** In a window lower and wider than this, tabs become a side rail and headers and footers shrink. */
export const SHORT_LAYOUT_SIZE = 500;

export const FONTS = {
  regular: 'Barlow_400Regular',
  strong: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_700Bold',
} as const;

const CAPITALS: TextStyle = { fontFamily: FONTS.condensed, textTransform: 'uppercase' };
const NUMERALS: TextStyle = { fontFamily: FONTS.condensed, fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  display: { ...CAPITALS, fontSize: 40, lineHeight: 44 },
  title: { ...CAPITALS, fontSize: 26, lineHeight: 30, letterSpacing: 0.2 },
  heading: { ...CAPITALS, fontSize: 20, lineHeight: 24, letterSpacing: 0.4 },
  label: { fontFamily: FONTS.strong, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  numeralHuge: { ...NUMERALS, fontSize: 88, lineHeight: 92 },
  numeralLarge: { ...NUMERALS, fontSize: 52, lineHeight: 56 },
  numeral: { ...NUMERALS, fontSize: 30, lineHeight: 34 },
  numeralSmall: { ...NUMERALS, fontSize: 20, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
