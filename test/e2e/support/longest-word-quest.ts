import type { GameType } from '@/lib/corpus/types';
import { getGameUrl } from '@/test/support/game-url';
import { corpus } from '@/test/support/shipped-corpus';

/** Returns the longest word that a quest of `gameType` asks, and the seeded URL of that quest. */
export function findLongestWordQuest(gameType: GameType) {
  const [{ word, questId }] = corpus.quests
    .filter((quest) => quest.gameType === gameType)
    .flatMap(({ id, wordIds }) =>
      wordIds.map(corpus.getWord).map((word) => ({ word, questId: id })),
    )
    .sort((first, second) => second.word.headword.length - first.word.headword.length);
  return { word, url: `${getGameUrl({ origin: 'quest', questId })}&seed=1` };
}
