import { createTheme, useTheme as useRestyleTheme } from '@shopify/restyle';
import type { TextStyle } from 'react-native';

export const MIN_TOUCH_SIZE = 44;
export const MOTION_MS = 200;

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  serif: 'IBMPlexSerif_600SemiBold',
} as const;

/** The poster palette: the same in both themes, for pins and tiles. */
const posterColors = {
  posterInk: '#14161B',
  posterPaper: '#F4EDDD',
  posterBlue: '#2747D9',
  posterNavy: '#16245E',
  posterRed: '#B23A22',
  posterGreen: '#1E7A5C',
  posterAmber: '#955800',
  white: '#FFFFFF',
};

const lightColors = {
  ...posterColors,
  transparent: 'transparent',
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEAE5',
  border: '#E1E0DB',
  cardBorder: '#E1E0DB',
  selectedSegment: '#FFFFFF',
  text: '#14161B',
  textMuted: '#5B5F69',
  accent: '#2747D9',
  onAccent: '#FFFFFF',
  accentSurface: '#E6EAFC',
  warning: '#955800',
  warningSurface: '#FDF0D2',
  danger: '#C22020',
  dangerSurface: '#FBE4E2',
  success: '#17714F',
  mapLand: '#EEEDE8',
  mapRoad: '#FFFFFF',
  mapWater: '#BCD5F0',
  mapPark: '#D3E5CB',
};

const darkColors: typeof lightColors = {
  ...posterColors,
  transparent: 'transparent',
  background: '#0F1012',
  surface: '#1C1D21',
  surfaceMuted: '#27292E',
  border: '#2E3036',
  cardBorder: '#1C1D21',
  selectedSegment: '#484B54',
  text: '#F3F4F6',
  textMuted: '#A3A7B0',
  accent: '#9DB0FF',
  onAccent: '#0F1012',
  accentSurface: '#1D2340',
  warning: '#F5BE2E',
  warningSurface: '#30270F',
  danger: '#FF7A70',
  dangerSurface: '#3A1A19',
  success: '#55CB98',
  mapLand: '#1B2332',
  mapRoad: '#2A3446',
  mapWater: '#1D3168',
  mapPark: '#20382F',
};

const tabularFigures: TextStyle['fontVariant'] = ['tabular-nums'];

const label = {
  fontFamily: FONTS.semiBold,
  fontSize: 12,
  lineHeight: 16,
  letterSpacing: 0.8,
  textTransform: 'uppercase',
};

export const lightTheme = createTheme({
  scheme: 'light' as 'light' | 'dark',
  colors: lightColors,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { none: 0, badge: 5, control: 10, card: 14, sheet: 18, full: 999 },
  // Each weight is its own family: Android would synthesise a fontWeight.
  textVariants: {
    defaults: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: 'text' },
    screenTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
    heading: {
      fontFamily: FONTS.semiBold,
      fontSize: 22,
      lineHeight: 28,
      fontVariant: tabularFigures,
    },
    headerTitle: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 22 },
    pageHeadline: { fontFamily: FONTS.serif, fontSize: 28, lineHeight: 34 },
    cardHeadline: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
    listHeadline: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 23 },
    article: { fontSize: 17, lineHeight: 27 },
    bodyStrong: { fontFamily: FONTS.semiBold },
    teaser: { fontSize: 15, lineHeight: 21, color: 'textMuted' },
    control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
    controlStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 13, lineHeight: 18, color: 'textMuted' },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    sectionLabel: { ...label, color: 'textMuted' },
    kicker: { ...label, fontSize: 11, color: 'accent' },
  },
});

export type Theme = typeof lightTheme;
export type ThemeColor = keyof Theme['colors'];

/** As in the system's own text styles, large type grows less than body text, so that words fit. */
export const MAX_FONT_SCALES: Partial<Record<keyof Theme['textVariants'], number>> = {
  screenTitle: 1.5,
  pageHeadline: 1.5,
  heading: 1.6,
  cardHeadline: 1.6,
  listHeadline: 1.8,
};

export const darkTheme: Theme = { ...lightTheme, scheme: 'dark', colors: darkColors };

/** For controls and cards that float above a map or an image. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.18)' };

export function useTheme(): Theme {
  return useRestyleTheme<Theme>();
}
