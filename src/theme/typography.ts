/** One family a weight: Android finds a font by file name and iOS by PostScript name. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TYPE = {
  hero: { fontFamily: FONTS.bold, fontSize: 80, lineHeight: 88 },
  display: { fontFamily: FONTS.semiBold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 23, lineHeight: 30 },
  subheading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TypeVariant = keyof typeof TYPE;
