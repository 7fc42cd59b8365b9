import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CellTransition } from '@/components/games/shared/letters/CellTransition';
import { getCellFrame, type LetterLayout } from '@/components/games/shared/letters/letter-grid';
import { LetterButton } from '@/components/games/shared/letters/LetterButton';
import { LetterTile } from '@/components/games/shared/letters/LetterTile';
import { isTilePlaced, type AnagramBoard } from '@/lib/games/anagram';

interface AnagramTilesProps {
  board: AnagramBoard;
  layout: LetterLayout;
  onPlace: (tileIndex: number) => void;
}

/** The shuffled tiles. A placed tile's button stays mounted, so it keeps screen-reader focus. */
export function AnagramTiles({ board, layout, onPlace }: AnagramTilesProps): ReactElement[] {
  const { t } = useTranslation();
  const { slots, keys } = layout;
  const { tiles, lastMove } = board;
  return tiles.map((tile, tileIndex) => {
    const letter = tile.letter.toUpperCase();
    const isPlaced = isTilePlaced(board, tileIndex);
    const target = getCellFrame(keys, tileIndex);
    const source =
      lastMove?.tileIndex === tileIndex ? getCellFrame(slots, lastMove.slotIndex) : target;
    return (
      <LetterButton
        key={tileIndex}
        testID="anagram-tile"
        grid={keys}
        index={tileIndex}
        label={isPlaced ? t('anagram.usedTile', { letter }) : letter}
        isDisabled={isPlaced}
        onPress={() => onPlace(tileIndex)}
      >
        {!isPlaced && (
          <CellTransition source={source} target={target}>
            <LetterTile letter={letter} variant="available" size={keys.cellSize} />
          </CellTransition>
        )}
      </LetterButton>
    );
  });
}
