import { useTranslation } from 'react-i18next';

import { usePoolContext } from '@/hooks/usePoolContext';
import type { GameType } from '@/lib/corpus/types';
import type { WordFilter } from '@/lib/games/word-filter';
import { countFilterMatches, getCountedWords, getWordPool } from '@/lib/games/word-pool';
import { getGridSize } from '@/lib/games/wordsearch/definition';

/**
 * Returns one sentence for each rule of `gameType` that excludes a word matching `filter`.
 * `filter` must leave the game too few words.
 */
export function useExclusionReasons(gameType: GameType, filter: WordFilter): string[] {
  const { t } = useTranslation();
  const context = usePoolContext();
  const pool = getWordPool(gameType, filter, context);
  const hasUnusableWords = pool.length < countFilterMatches(filter, context);
  const hasSynonyms = getCountedWords(gameType, pool).length < pool.length;
  const reasons: string[] = [];
  if (hasUnusableWords && gameType === 'wordsearch') {
    reasons.push(t('hub.shortfall.reasons.spelling', { maxLength: getGridSize(context.isTablet) }));
  }
  if (hasUnusableWords && gameType === 'timeline') {
    reasons.push(t('hub.shortfall.reasons.ambiguousEra'));
  }
  if (hasSynonyms) {
    reasons.push(t('hub.shortfall.reasons.synonyms'));
  }
  return reasons;
}
