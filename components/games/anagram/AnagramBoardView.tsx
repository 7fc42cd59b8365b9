import type { TFunction } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardViewProps } from '@/components/games/board-props';
import { SpellingLayout } from '@/components/games/shared/letters/SpellingLayout';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { AnagramAction, AnagramBoard } from '@/lib/games/anagram';
import { isBoardComplete } from '@/lib/games/board';

import { computeAnagramLayout } from './anagram-layout';
import { AnagramPrompt } from './AnagramPrompt';
import { AnagramSlots } from './AnagramSlots';
import { AnagramTiles } from './AnagramTiles';
import { EmptyCells } from './EmptyCells';

/** Returns `undefined` for the move that ends the round, which the session shell announces. */
function describeLastMove(board: AnagramBoard, t: TFunction): string | undefined {
  const { lastMove, tiles } = board;
  if (!lastMove || isBoardComplete(board)) {
    return undefined;
  }
  return t(`anagram.moves.${lastMove.type}`, {
    letter: lastMove.letter.toUpperCase(),
    position: lastMove.slotIndex + 1,
    total: tiles.length,
  });
}

export function AnagramBoardView({
  board,
  dispatchAction,
  feedbackInset,
}: BoardViewProps<AnagramBoard, AnagramAction>): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const { isCompactHeight } = useWindowClass();
  const isComplete = isBoardComplete(board);
  useAnnouncement(describeLastMove(board, t));

  const undoButton: ButtonProps = {
    label: t('anagram.undo'),
    icon: Undo2,
    variant: 'secondary',
    isCompact: isCompactHeight,
    isDisabled: isComplete || board.placements.length === 0,
    onPress: () => {
      playFeedback('selection');
      void dispatchAction({ type: 'undo' });
    },
  };
  const revealButton: ButtonProps = {
    label: t('anagram.reveal'),
    variant: 'secondary',
    isCompact: isCompactHeight,
    isDisabled: isComplete,
    onPress: () => void dispatchAction({ type: 'reveal' }),
  };

  return (
    <SpellingLayout
      prompt={<AnagramPrompt word={board.word} />}
      feedbackInset={feedbackInset}
      computeLayout={(areaSize) => computeAnagramLayout(areaSize, board.tiles.length)}
      renderLetters={(layout) => (
        <>
          <EmptyCells grid={layout.slots} variant="outlined" />
          <EmptyCells grid={layout.keys} variant="filled" />
          <AnagramSlots
            board={board}
            layout={layout}
            onRemove={(slotIndex) => void dispatchAction({ type: 'remove', slotIndex })}
          />
          <AnagramTiles
            board={board}
            layout={layout}
            onPlace={(tileIndex) => void dispatchAction({ type: 'place', tileIndex })}
          />
        </>
      )}
      footer={<ButtonRow buttons={[undoButton, revealButton]} />}
    />
  );
}
