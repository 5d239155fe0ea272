import type { TextStyle } from 'react-native';

// Each weight is a separate family: Android resolves a bundled font by its file name.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export type FontWeightName = keyof typeof fonts;

/** Without `fontWeight`, react-native-svg on iOS selects the regular face of the font's family. */
export const artworkFont = { fontFamily: fonts.extraBold, fontWeight: '800' } as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 37, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  headlineLarge: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text in controls that share one row and cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
