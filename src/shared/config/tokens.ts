export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const SIZES = {
  borderWidth: 2,
  radius: 8,
  shadowOffset: 4,
  iconDisc: 44,
  touchTarget: 48,
  button: 56,
  /** From this window width, a list and its detail sit side by side. */
  tabletWidth: 768,
  /** Centred content within a page, such as a call's controls, grows no wider than this. */
  contentWidth: 520,
  /** A page's column, a sheet and a banner grow no wider than this. */
  pageWidth: 640,
} as const;

/** The font scale limits. Controls that never scroll away must leave room for the content. */
export const MAX_FONT_SCALE = { content: 2, control: 1.4, display: 1.3 } as const;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  title: 'PressStart2P-Regular',
  regular: 'JetBrainsMono-Regular',
  medium: 'JetBrainsMono-Medium',
  bold: 'JetBrainsMono-Bold',
} as const;

/** Subsets that `npm run generate:title-fonts` builds, by language. */
export const CJK_TITLE_FONTS: Record<string, string> = {
  ja: 'KlaxaPixelJa-Regular',
  zh: 'KlaxaPixelZh-Regular',
};

export const TEXT_VARIANTS = {
  numeral: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44 },
  headline: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 30 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  metaBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
} as const;

export const SPRING = { duration: 150, dampingRatio: 1 } as const;
