export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { small: 4, control: 6, card: 8, sheet: 12, pill: 999 } as const;

export const iconSize = { badge: 12, button: 16, list: 20, navigation: 24, state: 48 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 600;
export const MAX_DIALOG_WIDTH = 400;

/** One family per weight: Android does not select a custom font's file by `fontWeight`. */
export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamily;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: fontFamily.bold, letterSpacing: -0.4 },
  headline: { fontSize: 24, lineHeight: 32, fontFamily: fontFamily.semibold, letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamily.bold, letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamily.semibold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.semibold },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.medium },
  small: { fontSize: 13, lineHeight: 18, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamily.regular },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: fontFamily.medium },
} as const;
export type TextVariant = keyof typeof typography;
