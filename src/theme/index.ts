import type { TextStyle } from 'react-native';

export const colors = {
  background: '#03112B',
  sheetBackground: '#0B1B3A',
  toastBackground: '#16294A',
  scrim: 'rgba(1, 6, 18, 0.66)',
  cardFill: 'rgba(255, 255, 255, 0.05)',
  cardStroke: 'rgba(255, 255, 255, 0.12)',
  controlStroke: 'rgba(255, 255, 255, 0.26)',
  separator: 'rgba(255, 255, 255, 0.09)',
  textPrimary: '#ECEEF4',
  textSecondary: '#B7BFD0',
  textTertiary: '#97A2B8',
  textOnAccent: '#03112B',
  primary: '#E0BC7A',
  train: '#52C7C2',
  eat: '#86CC8F',
  sit: '#8FB0F7',
  reflect: '#DB93D6',
  warning: '#F2B266',
  error: '#FF9388',
} as const;

/** The backdrop only blends these with `colors.background`, so none of its pixels is brighter. */
export const backdropColors = {
  mist: '#142C58',
  dawn: '#3B2A2B',
  day: '#06323B',
  dusk: '#3F1F50',
  night: '#1B2560',
} as const;

/** The month grid's cells, indexed by the number of tasks done. */
export const monthCellColors = [
  { fill: 'transparent', text: colors.textSecondary },
  { fill: '#16294A', text: colors.textPrimary },
  { fill: '#25467A', text: colors.textPrimary },
  { fill: '#3F6AB0', text: colors.textPrimary },
  { fill: '#8FB0F7', text: colors.textOnAccent },
] as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { field: 12, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = {
  screenMargin: 24,
  touchTarget: 44,
  maxContentWidth: 560,
  icon: 22,
  smallIcon: 16,
  iconStroke: 1.75,
} as const;

/** In milliseconds. */
export const durations = { fast: 150, normal: 240, slow: 320 } as const;

export const fonts = {
  light: 'Montserrat_300Light',
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  black: 'Montserrat_900Black',
} as const;

export const typography = {
  title: {
    fontFamily: fonts.black,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  eyebrow: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2.2,
    textTransform: 'uppercase',
  },
  heading: { fontFamily: fonts.semiBold, fontSize: 19, lineHeight: 25 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  figure: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  button: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  tab: {
    fontFamily: fonts.semiBold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  countdown: {
    fontFamily: fonts.light,
    fontSize: 48,
    lineHeight: 58,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

/** `hexColor` is `#RRGGBB`; `opacity` is 0 to 1. */
export function addOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** A `boxShadow` value. */
export function createGlow(hexColor: string, radius = 16): string {
  return `0 0 ${radius}px ${addOpacity(hexColor, 0.28)}`;
}
