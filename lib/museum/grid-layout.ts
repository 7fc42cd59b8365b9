import { estimateSerifWidthEm } from '@/lib/text/text-width';

export const TILE_GAP_DP = 10;

const MIN_PHONE_TILE_WIDTH_DP = 100;
const MIN_TABLET_TILE_WIDTH_DP = 128;
const MIN_COLUMN_COUNT = 2;
const MIN_HEADWORD_FONT_SIZE_DP = 12;

/** The largest system text scale that a tile's width and label follow. */
export const MAX_TILE_FONT_SCALE = 1.5;

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
}

function getTileScale(fontScale: number): number {
  return Math.min(Math.max(fontScale, 1), MAX_TILE_FONT_SCALE);
}

/** Fits as many tiles as possible into `width` dp. Larger text gives fewer, wider tiles. */
export function getGridLayout(
  width: number,
  { isTablet, fontScale }: { isTablet: boolean; fontScale: number },
): GridLayout {
  const baseWidth = isTablet ? MIN_TABLET_TILE_WIDTH_DP : MIN_PHONE_TILE_WIDTH_DP;
  const minTileWidth = baseWidth * getTileScale(fontScale);
  const columnCount = Math.max(
    Math.floor((width + TILE_GAP_DP) / (minTileWidth + TILE_GAP_DP)),
    MIN_COLUMN_COUNT,
  );
  const tileWidth = (width - TILE_GAP_DP * (columnCount - 1)) / columnCount;
  return { columnCount, tileWidth };
}

/** Reports whether `headword` at the minimum font size is wider than `captionWidth` dp. */
export function needsHyphenation(
  headword: string,
  captionWidth: number,
  fontScale: number,
): boolean {
  const minFontSize = MIN_HEADWORD_FONT_SIZE_DP * getTileScale(fontScale);
  return estimateSerifWidthEm(headword) * minFontSize > captionWidth;
}
