export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  numeral: { fontSize: 52, fontFamily: FONT_FAMILIES.extraBold },
  display: { fontSize: 30, fontFamily: FONT_FAMILIES.extraBold },
  title: { fontSize: 24, fontFamily: FONT_FAMILIES.extraBold },
  heading: { fontSize: 20, fontFamily: FONT_FAMILIES.extraBold },
  body: { fontSize: 17, fontFamily: FONT_FAMILIES.regular },
  bodyBold: { fontSize: 17, fontFamily: FONT_FAMILIES.bold },
  secondary: { fontSize: 15, fontFamily: FONT_FAMILIES.regular },
  secondaryBold: { fontSize: 15, fontFamily: FONT_FAMILIES.bold },
  caption: { fontSize: 13, fontFamily: FONT_FAMILIES.semiBold },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The header and tab bar never scroll, so their text stops growing at this font scale. */
export const MAX_BAR_FONT_SCALE = 1.2;
