import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useProgress } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import { countWords } from '@/lib/progress/word-rules';

interface CollectionCount {
  /** In [0, 1]. */
  fraction: number;
  /** For example "24 / 90". */
  text: string;
  /** The screen-reader form of `text`. */
  label: string;
}

/** Describes how many of `words` are collected. */
export function useCollectionCount(words: readonly Word[]): CollectionCount {
  const { t } = useTranslation();
  const wordProgress = useProgress((progress) => progress.words);
  const collectedCount = useMemo(
    () => countWords(words, wordProgress, 'collected'),
    [words, wordProgress],
  );
  return {
    fraction: collectedCount / words.length,
    text: `${collectedCount} / ${words.length}`,
    label: t('museum.countLabel', { collectedCount, totalCount: words.length }),
  };
}
