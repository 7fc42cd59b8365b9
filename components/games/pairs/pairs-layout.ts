import { EDGE_HEIGHT_DP, SPACING } from '@/constants/dimensions';
import type { Language, Word } from '@/lib/corpus/types';
import type { Size } from '@/lib/geometry';
import { estimateSansWidthEm, estimateSerifWidthEm } from '@/lib/text/text-width';

interface PairsLayout {
  cardSize: Size;
  gap: number;
}

export const CARD_BORDER_DP = 1;

const MIN_FONT_SIZE = 12;
const GAP_TO_AREA_SIDE = 0.022;
const PADDING_TO_CARD_WIDTH = 0.05;

export function getCardPadding(cardWidth: number): number {
  return Math.floor(cardWidth * PADDING_TO_CARD_WIDTH);
}

function getTextWidth(cardWidth: number): number {
  return cardWidth - 2 * (getCardPadding(cardWidth) + CARD_BORDER_DP);
}

export function getTextBoxSize({ width, height }: Size): Size {
  return { width: getTextWidth(width), height: height - CARD_BORDER_DP - EDGE_HEIGHT_DP };
}

/**
 * Returns 3, or 2 if the longest text would then need a font below `MIN_FONT_SIZE`. It depends on
 * the window's shorter side only, because a rotation must not rearrange cards being memorised.
 */
export function chooseColumnCount(window: Size, words: Word[], language: Language): number {
  const portraitWidth = Math.min(window.width, window.height) - 2 * SPACING.lg;
  const textWidth = getTextWidth((portraitWidth - 2 * SPACING.sm) / 3);
  const widthsEm = words.flatMap((word) => [
    estimateSerifWidthEm(word.headword),
    ...word.meaning[language].split(' ').map(estimateSansWidthEm),
  ]);
  return Math.max(...widthsEm) * MIN_FONT_SIZE <= textWidth ? 3 : 2;
}

export function computePairsLayout(
  area: Size,
  cardCount: number,
  columnCount: number,
): PairsLayout {
  const rowCount = Math.ceil(cardCount / columnCount);
  const gap = Math.floor(Math.min(area.width, area.height) * GAP_TO_AREA_SIDE);
  const cardSize = {
    width: (area.width + gap) / columnCount - gap,
    height: (area.height + gap) / rowCount - gap,
  };
  return { cardSize, gap };
}
