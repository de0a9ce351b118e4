import type { TextStyle } from 'react-native';

export const fontFamilies = {
  heading: 'Fredoka_500Medium',
  coverTitle: 'Fredoka_600SemiBold',
  regular: 'NunitoSans_400Regular',
  italic: 'NunitoSans_400Regular_Italic',
  semiBold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.heading, fontSize: 34, lineHeight: 38 },
  titleLarge: { fontFamily: fontFamilies.heading, fontSize: 28, lineHeight: 32 },
  titleMedium: { fontFamily: fontFamilies.heading, fontSize: 22, lineHeight: 26 },
  titleSmall: { fontFamily: fontFamilies.heading, fontSize: 18, lineHeight: 22 },
  subtitle: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 20 },
  controlLabel: { fontFamily: fontFamilies.heading, fontSize: 14, lineHeight: 18 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  bodyMedium: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  overline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
