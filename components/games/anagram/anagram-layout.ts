import { fitGrid, type LetterLayout } from '@/components/games/shared/letters/letter-grid';
import { SPACING } from '@/constants/dimensions';
import type { Size } from '@/lib/geometry';

/** Slots may be narrower than keys, because a word is easier to read in one row. */
const MIN_SLOT_PITCH_DP = 32;
const MIN_KEY_PITCH_DP = 48;
const MAX_KEYS_PER_ROW = 8;
/** A tile is never wider than it would be in a word of this length. */
const REFERENCE_WORD_LENGTH = 6;
const MAX_TILE_WIDTH_DP = 100;
const MAX_GRID_SPACING_DP = 56;

/** Returns the column count of one row if `maxColumnCount` allows it, and otherwise of two. */
function getColumnCount(cellCount: number, maxColumnCount: number): number {
  return cellCount <= maxColumnCount ? cellCount : Math.ceil(cellCount / 2);
}

/** Puts the slots above the shuffled tiles, slightly above the centre of `area`. */
export function computeAnagramLayout(area: Size, cellCount: number): LetterLayout {
  const bounds = { width: area.width, height: (area.height - SPACING.xl) / 2 };
  const maxCellWidth = Math.min(Math.floor(area.width / REFERENCE_WORD_LENGTH), MAX_TILE_WIDTH_DP);
  const slots = fitGrid(bounds, {
    cellCount,
    columnCount: getColumnCount(cellCount, area.width / MIN_SLOT_PITCH_DP),
    maxCellWidth,
  });
  const keys = fitGrid(bounds, {
    cellCount,
    columnCount: getColumnCount(
      cellCount,
      Math.min(area.width / MIN_KEY_PITCH_DP, MAX_KEYS_PER_ROW),
    ),
    maxCellWidth,
  });
  const freeHeight = area.height - slots.height - keys.height;
  const spacing = Math.min(freeHeight / 2, MAX_GRID_SPACING_DP);
  const top = (freeHeight - spacing) * 0.4;
  return { slots: { ...slots, top }, keys: { ...keys, top: top + slots.height + spacing } };
}
