import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;

/** A custom font needs one family per weight and style; `fontWeight` and `fontStyle` do not select a file. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const textVariants = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  time: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums'] },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  captionItalic: { fontFamily: fontFamilies.italic, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Centres a screen's content column on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
