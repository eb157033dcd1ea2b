import type { TextStyle } from 'react-native';

import type { PersonalColor } from '@contract/enums';

export const colors = {
  /** Only under `ink`: white on it has a contrast of 2.2:1. */
  grass: '#7bc158',
  deepGreen: '#2f6b1c',
  field: '#a7d690',
  welcome: '#d5e2ab',
  tint: '#e6f3dd',
  ink: '#1c2419',
  muted: '#5f665c',
  white: '#ffffff',
  card: '#f5f5f5',
  cancelled: '#ededed',
  divider: '#e6e6e6',
  rule: '#c8c8c8',
  note: '#feff9c',
  paper: '#fef9f4',
  urgent: '#fdf0ec',
  red: '#c62f28',
  blue: '#1f5fae',
  scrim: 'rgba(28, 36, 25, 0.5)',
  pinstripe: 'rgba(255, 255, 255, 0.12)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const personalColors: Record<PersonalColor, string> = {
  blue: '#204b9b',
  maroon: '#8c2f39',
  orange: '#b4490f',
  teal: '#17696b',
  purple: '#6a3f9e',
};

/** PostScript names, which equal the asset file names, so iOS and Android agree. */
export const fonts = {
  regular: 'Kanit-Regular',
  medium: 'Kanit-Medium',
  bold: 'Kanit-Bold',
  hand: 'PatrickHand-Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  handLarge: { fontFamily: fonts.hand, fontSize: 28, lineHeight: 32 },
  hand: { fontFamily: fonts.hand, fontSize: 18, lineHeight: 22 },
  handSmall: { fontFamily: fonts.hand, fontSize: 16, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Limits the font scale of titles and of bars that do not scroll. Other text scales without a limit. */
export const LIMITED_FONT_SCALE = 1.4;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
} as const;

export const radii = {
  input: 4,
  button: 8,
  row: 8,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  chip: 36,
  disc: 64,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  paper: '1px 3px 6px rgba(28, 36, 25, 0.2)',
  card: '0 4px 12px rgba(28, 36, 25, 0.12)',
  bar: '0 -3px 12px rgba(28, 36, 25, 0.12)',
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;
