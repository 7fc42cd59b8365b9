import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { formatEraYears } from '@/lib/corpus/era-years';
import type { Word } from '@/lib/corpus/types';

interface EraFactCardProps {
  word: Word;
}

/** The era and the chapter to which the word belongs. */
export function EraFactCard({ word }: EraFactCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  const era = corpus.getEra(word.eraId);
  const chapter = corpus.getChapter(word.chapterId);
  return (
    <IllustratedCard eraId={era.id} accessible>
      <AppText variant="subheading" maxFontSizeMultiplier={1.5}>
        {era.title[language]}
      </AppText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        {`${formatEraYears(era)}\n`}
        {t('word.chapter', { order: chapter.order, title: chapter.title[language] })}
      </AppText>
    </IllustratedCard>
  );
}
