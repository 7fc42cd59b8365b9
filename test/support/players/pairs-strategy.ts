import { getWordByText } from '../shipped-corpus';

const CARD_COUNT = 12;

/** Returns the word that the label of a face-up card names. */
export function getCardWord(label: string) {
  return getWordByText(label.replace(/^.*?: /, ''));
}

/**
 * Matches every pair without a wrong answer, by remembering each card seen.
 * `flipCard` presses a card and resolves to its label once it is face up.
 */
export async function matchAllPairs(flipCard: (cardIndex: number) => Promise<string>) {
  const seenIndexes = new Map<string, number>();
  let firstIndex: number | undefined;
  for (let cardIndex = 0; cardIndex < CARD_COUNT; cardIndex += 1) {
    const wordId = getCardWord(await flipCard(cardIndex)).id;
    const partnerIndex = seenIndexes.get(wordId);
    const isFirstCard = firstIndex === undefined;
    seenIndexes.set(wordId, cardIndex);
    if (partnerIndex !== undefined && partnerIndex !== firstIndex) {
      await flipCard(partnerIndex);
      if (!isFirstCard) {
        await flipCard(cardIndex);
      }
    }
    firstIndex = isFirstCard && partnerIndex === undefined ? cardIndex : undefined;
  }
}
