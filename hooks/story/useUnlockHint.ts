import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import type { Chapter, Era } from '@/lib/corpus/types';
import { findPreviousChapter, findPreviousEra } from '@/lib/story/story-order';

/** Returns the sentence that names what unlocks `entry`. It applies only to a locked entry. */
export function useUnlockHint(entry: Era | Chapter): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  return 'eraId' in entry
    ? t('story.locked.chapterHint', { title: findPreviousChapter(corpus, entry)?.title[language] })
    : t('story.locked.eraHint', { title: findPreviousEra(corpus, entry)?.title[language] });
}
