import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { WordSetEmblem } from '@/components/word/WordSetEmblem';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { DIFFICULTIES } from '@/lib/corpus/types';

import { DifficultyEmblem } from './DifficultyEmblem';
import type { FilterProps } from './filter-props';
import { FilterOption } from './FilterOption';

/** Choosing an era clears the chapter, so the two never contradict each other. */
export function EraOptions({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { eras } = useCorpus();
  return (
    <View role="radiogroup">
      <FilterOption
        title={t('common.allEras')}
        isSelected={!filter.eraId}
        filter={{ ...filter, eraId: undefined, chapterId: undefined }}
        onChange={onChange}
      />
      {eras.map((era) => (
        <FilterOption
          key={era.id}
          title={era.title[language]}
          leading={<EraIllustration eraId={era.id} style={styles.thumbnail} />}
          isSelected={filter.eraId === era.id}
          filter={{ ...filter, eraId: era.id, chapterId: undefined }}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

/** Choosing a chapter also sets its era, so that removing the chapter widens to that era. */
export function ChapterOptions({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  const selectedEras = corpus.eras.filter((era) => era.id === filter.eraId);
  const otherEras = corpus.eras.filter((era) => era.id !== filter.eraId);
  return (
    <View role="radiogroup">
      <FilterOption
        title={t('hub.filters.allChapters')}
        isSelected={!filter.chapterId}
        filter={{ ...filter, chapterId: undefined }}
        onChange={onChange}
      />
      {[...selectedEras, ...otherEras].map((era) => (
        <Fragment key={era.id}>
          <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
            {era.title[language]}
          </AppText>
          {corpus.getEraChapters(era.id).map((chapter) => (
            <FilterOption
              key={chapter.id}
              title={chapter.title[language]}
              leading={<EraEmblem entry={chapter} size={42} />}
              isSelected={filter.chapterId === chapter.id}
              filter={{ ...filter, eraId: era.id, chapterId: chapter.id }}
              onChange={onChange}
            />
          ))}
        </Fragment>
      ))}
    </View>
  );
}

export function DifficultyOptions({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <FilterOption
        title={t('hub.filters.anyDifficulty')}
        isSelected={!filter.difficulty}
        filter={{ ...filter, difficulty: undefined }}
        onChange={onChange}
      />
      {DIFFICULTIES.map((difficulty) => (
        <FilterOption
          key={difficulty}
          title={t(`hub.filters.difficulties.${difficulty}`)}
          leading={<DifficultyEmblem difficulty={difficulty} />}
          isSelected={filter.difficulty === difficulty}
          filter={{ ...filter, difficulty }}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

export function WordSetOptions({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const wordSets = useProgress((progress) => progress.wordSets);
  return (
    <View role="radiogroup">
      <FilterOption
        title={t('hub.filters.allWords')}
        isSelected={!filter.wordSetId}
        filter={{ ...filter, wordSetId: undefined }}
        onChange={onChange}
      />
      {wordSets.map((wordSet) => (
        <FilterOption
          key={wordSet.id}
          title={wordSet.name}
          leading={<WordSetEmblem wordSet={wordSet} />}
          isSelected={filter.wordSetId === wordSet.id}
          filter={{ ...filter, wordSetId: wordSet.id }}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 48, borderRadius: RADIUS.button },
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
