import { useTranslation } from 'react-i18next';

import { useEraChoiceTitle } from '@/hooks/useEraChoiceTitle';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { FilterKey } from '@/lib/games/filter-widening';
import type { WordFilter } from '@/lib/games/word-filter';
import { findWordSet } from '@/lib/word-sets/word-set-rules';

/** Returns, for each key of `filter`, the name of its value, or of the key itself if it is unset. */
export function useFilterLabels(filter: WordFilter): Record<FilterKey, string> {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  const wordSet = useProgress((progress) => findWordSet(progress, filter.wordSetId));
  const titles = t('hub.filters.titles', { returnObjects: true });
  const eraTitle = useEraChoiceTitle(filter.eraId);
  const { chapterId, difficulty } = filter;
  return {
    ...titles,
    eraId: eraTitle,
    chapterId: chapterId ? corpus.getChapter(chapterId).title[language] : titles.chapterId,
    difficulty: difficulty ? t(`hub.filters.difficulties.${difficulty}`) : titles.difficulty,
    wordSetId: wordSet?.name ?? titles.wordSetId,
  };
}
