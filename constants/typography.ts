/** One family name per weight: Android ignores `fontWeight` on a font loaded at run time. */
export const FONT_FAMILIES = {
  serif: 'NotoSerif_400Regular',
  serifBold: 'NotoSerif_700Bold',
  sans: 'FiraSans_400Regular',
  sansBold: 'FiraSans_600SemiBold',
  ornamental: 'Ponomar_400Regular',
} as const;

const { serif, serifBold, sans, sansBold } = FONT_FAMILIES;

/** Serif line heights are at least 1.35 em, which leaves room for a stress mark. */
export const TEXT_STYLES = {
  display: { fontFamily: serifBold, fontSize: 44, lineHeight: 66 },
  title: { fontFamily: serifBold, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: serifBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: serifBold, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: serif, fontSize: 20, lineHeight: 28 },
  reading: { fontFamily: serif, fontSize: 17, lineHeight: 27 },
  button: { fontFamily: sansBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: sansBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: sans, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: sansBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: sans, fontSize: 12, lineHeight: 16 },
  footnoteBold: { fontFamily: sansBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
