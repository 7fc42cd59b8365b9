import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openChapter } from '@/components/navigation/routes';
import { StatusIcon } from '@/components/story/StatusIcon';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Pictogram } from '@/components/ui/Pictogram';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useQuestSteps } from '@/hooks/story/useQuestSteps';
import { useWordCountText } from '@/hooks/story/useWordCountText';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { useChapterStatus } from '@/hooks/useChapterStatus';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter } from '@/lib/corpus/types';

interface ChapterCardProps {
  chapter: Chapter;
  onLockedPress: (chapter: Chapter) => void;
}

const EMBLEM_SIZE_DP = 54;
/** Below this window width divided by the font scale, the title needs the emblem's room. */
const MIN_EMBLEM_WINDOW_WIDTH_DP = 240;

/** A row of the chapter list. It opens the chapter or, if locked, calls `onLockedPress`. */
export function ChapterCard({ chapter, onLockedPress }: ChapterCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const { isTablet } = useWindowClass();
  const { width } = useWindowDimensions();
  const { fontScale } = useAppearance();
  const hasEmblem = width / fontScale >= MIN_EMBLEM_WINDOW_WIDTH_DP;
  const status = useChapterStatus(chapter.id);
  const isReadable = useIsReadable(status);
  const { steps, currentQuest } = useQuestSteps(chapter);

  const title = chapter.title[language];
  const numberText = t('story.chapterNumber', { order: chapter.order });
  const statusText = t(`story.statuses.${status}`);
  const details = [useWordCountText(useCorpus().getChapterWords(chapter.id))];
  if (currentQuest && status === 'in_progress') {
    const position = { order: currentQuest.order, questCount: steps.length };
    details.push(t('story.chapter.questNumber', position).toLowerCase());
  }

  const emblem = isReadable ? (
    <EraEmblem entry={chapter} size={EMBLEM_SIZE_DP} />
  ) : (
    <Disc size={EMBLEM_SIZE_DP} color={palette.background}>
      <Pictogram name={chapter.icon} size={34} color={palette.textMuted} />
    </Disc>
  );

  return (
    <TouchableCard
      aria-label={[numberText, title, statusText, ...details].join(', ')}
      onPress={() => (isReadable ? openChapter(chapter.id) : onLockedPress(chapter))}
      style={[styles.card, isTablet && styles.tabletCard, currentQuest && styles.currentCard]}
    >
      {hasEmblem && emblem}
      <View style={styles.texts}>
        <AppText variant="overline" color="textMuted">{`${numberText} · ${statusText}`}</AppText>
        <AppText variant="subheading" color={isReadable ? 'text' : 'textMuted'}>
          {title}
        </AppText>
        {isTablet && (
          <AppText variant="caption" color="textMuted">
            {chapter.subtitle[language]}
          </AppText>
        )}
        <View style={styles.details}>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="textMuted">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      <StatusIcon status={status} />
    </TouchableCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  tabletCard: { minHeight: 112 },
  currentCard: { padding: SPACING.md - 1, borderWidth: 2, borderColor: palette.reward },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
}));
