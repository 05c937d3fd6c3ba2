export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontFamily: fontFamilies.extrabold, fontSize: 36, lineHeight: 44 },
  headline: { fontFamily: fontFamilies.extrabold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.extrabold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} as const;

export type TextVariant = keyof typeof typography;

/** Six tab labels share the screen's width, so they grow less than other text. */
export const MAX_TAB_FONT_SCALE = 1.1;
