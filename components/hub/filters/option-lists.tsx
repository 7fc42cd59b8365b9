import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EraEmblem } from '@/components/ui/EraEmblem';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { EraRadioGroup } from '@/components/ui/EraRadioGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { WordSetEmblem } from '@/components/word/WordSetEmblem';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { usePoolContext } from '@/hooks/usePoolContext';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { DIFFICULTIES, type EraId } from '@/lib/corpus/types';
import type { WordFilter } from '@/lib/games/word-filter';
import { countFilterMatches } from '@/lib/games/word-pool';

import { DifficultyEmblem } from './DifficultyEmblem';
import type { FilterProps } from './filter-props';
import { FilterOption } from './FilterOption';

/** Choosing an era clears the chapter, so the two never contradict each other. */
export function EraOptions({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const context = usePoolContext();
  const createFilter = (eraId: EraId | undefined): WordFilter => ({
    ...filter,
    eraId,
    chapterId: undefined,
  });
  return (
    <EraRadioGroup
      selectedEraId={filter.eraId}
      getSubtitle={(eraId) =>
        t('common.wordCount', { count: countFilterMatches(createFilter(eraId), context) })
      }
      renderThumbnail={(eraId) =>
        eraId && <EraIllustration eraId={eraId} style={styles.thumbnail} />
      }
      onSelect={(eraId) => onChange(createFilter(eraId))}
    />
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
          <SectionHeading style={styles.heading}>{era.title[language]}</SectionHeading>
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
