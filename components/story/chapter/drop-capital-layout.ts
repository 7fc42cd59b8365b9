import { getMaxFontScale } from '@/components/ui/AppText';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import type { Language } from '@/lib/corpus/types';

interface DropCapitalLayout {
  capitalStyle: { fontFamily: string; fontSize: number; lineHeight: number };
  paragraphStyle: { paddingTop: number; marginTop: number };
  /** Distance, in dp, by which the text overlaps the right edge of the capital's box. */
  kerning: number;
}

/** Vertical metrics of the font files, in em. */
const PONOMAR_METRICS = { ascent: 1.15, descent: 0.46, capHeight: 0.78 };
const NOTO_SERIF_METRICS = { ascent: 1.069, descent: 0.293, capHeight: 0.714 };

const CAPITAL_FONTS = {
  ru: { fontFamily: FONT_FAMILIES.ornamental, fontSize: 54, ...PONOMAR_METRICS },
  en: { fontFamily: FONT_FAMILIES.serifBold, fontSize: 46, ...NOTO_SERIF_METRICS },
};

/** Upward shift, in em, that keeps the descender of a Ponomar capital off the second line. */
const BASELINE_SHIFTS_EM: Record<string, number> = { Д: 0.07, У: 0.14, Ц: 0.18, Щ: 0.18 };

/** Kerning, in em, of the capitals that overhang the following letter. */
const KERNING_EM: Record<Language, Record<string, number>> = {
  ru: { Г: 0.15, Р: 0.15, Т: 0.15, У: 0.2 },
  en: { F: 0.1, T: 0.12, Y: 0.12 },
};

/** Returns the distance, in dp, from the top of a line of reading text to its baseline. */
function getReadingBaseline(fontScale: number): number {
  const { fontSize, lineHeight } = TEXT_STYLES.reading;
  const { ascent, descent } = NOTO_SERIF_METRICS;
  const leading = lineHeight - (ascent + descent) * fontSize;
  return (leading / 2 + ascent * fontSize) * Math.min(fontScale, getMaxFontScale('reading'));
}

/** Gives `initial` its font's full line height and aligns it with the paragraph's first baseline. */
export function getDropCapitalLayout(
  initial: string,
  language: Language,
  fontScale: number,
): DropCapitalLayout {
  const {
    fontFamily,
    ascent,
    descent,
    capHeight,
    fontSize: baseFontSize,
  } = CAPITAL_FONTS[language];
  const fontSize = baseFontSize * Math.min(fontScale, getMaxFontScale('display'));
  const baselineShift = BASELINE_SHIFTS_EM[initial] ?? 0;
  return {
    capitalStyle: { fontFamily, fontSize, lineHeight: Math.ceil((ascent + descent) * fontSize) },
    paragraphStyle: {
      paddingTop: (ascent + baselineShift) * fontSize - getReadingBaseline(fontScale),
      // Cancels the empty part of the capital's box above the letter.
      marginTop: (capHeight - ascent) * fontSize,
    },
    kerning: (KERNING_EM[language][initial] ?? 0) * fontSize,
  };
}
