import type { TFunction } from 'i18next';

import type { Language } from '@/lib/corpus/types';
import { getCardStatus, type PairsBoard, type PairsCard } from '@/lib/games/pairs';

/** Returns the screen-reader label of `card`. The label of a hidden card omits its text. */
export function describeCard(
  board: PairsBoard,
  card: PairsCard,
  language: Language,
  t: TFunction,
): string {
  return t(`pairs.cards.${getCardStatus(board, card)}`, {
    position: board.cards.indexOf(card) + 1,
    text: card.content === 'headword' ? card.word.headword : card.word.meaning[language],
  });
}
