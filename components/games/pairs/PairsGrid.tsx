import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Entrance } from '@/components/ui/motion/Entrance';
import { useLanguage } from '@/hooks/useLanguage';
import { getCardStatus, type PairsBoard } from '@/lib/games/pairs';
import type { Size } from '@/lib/geometry';

import { describeCard } from './describe-card';
import { chooseColumnCount, computePairsLayout } from './pairs-layout';
import { PairsCardView } from './PairsCardView';

interface PairsGridProps {
  board: PairsBoard;
  areaSize: Size;
  onFlip: (cardIndex: number) => void;
}

const ENTRANCE_DELAY_PER_CARD_MS = 25;

/** Positions the cards absolutely so that they fill a parent of `areaSize`. */
export function PairsGrid({ board, areaSize, onFlip }: PairsGridProps): ReactElement[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const columnCount = chooseColumnCount(useWindowDimensions(), board.words, language);
  const { cardSize, gap } = computePairsLayout(areaSize, board.cards.length, columnCount);
  return board.cards.map((card, cardIndex) => (
    <Entrance
      key={cardIndex}
      effect="zoom"
      delayMs={cardIndex * ENTRANCE_DELAY_PER_CARD_MS}
      style={{
        position: 'absolute',
        left: (cardIndex % columnCount) * (cardSize.width + gap),
        top: Math.floor(cardIndex / columnCount) * (cardSize.height + gap),
      }}
    >
      <PairsCardView
        card={card}
        status={getCardStatus(board, card)}
        size={cardSize}
        label={describeCard(board, card, language, t)}
        onFlip={() => onFlip(cardIndex)}
      />
    </Entrance>
  ));
}
