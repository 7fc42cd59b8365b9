import { useTranslation } from 'react-i18next';

import { useProgress } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import { countWords } from '@/lib/progress/word-rules';

/** Returns how many of `words` are collected, as in "4 of 10 words". */
export function useWordCountText(words: readonly Word[]): string {
  const { t } = useTranslation();
  const collectedCount = useProgress((progress) => countWords(words, progress.words, 'collected'));
  return t('story.collectedWords', { collectedCount, count: words.length });
}
