import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { XpTile } from '@/components/progress/XpTile';
import { ChapterLabel } from '@/components/story/ChapterLabel';
import { StatusIcon } from '@/components/story/StatusIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Entrance } from '@/components/ui/motion/Entrance';
import { StatTile } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useEraStep } from '@/hooks/story/useEraStep';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter } from '@/lib/corpus/types';
import { formatPercent } from '@/lib/progress/statistics';
import { XP_REWARDS } from '@/lib/progress/xp';

import { RevealedWords } from './RevealedWords';

interface ChapterSummaryProps {
  chapter: Chapter;
  /** Omit if the era's or the story's summary follows. */
  unlockedChapter?: Chapter;
  /** Total XP, including the chapter bonus. */
  xp: number;
  footer: ReactNode;
}

/** Celebrates a finished chapter: its bonus, its words and the chapter that it unlocked. */
export function ChapterSummary({
  chapter,
  unlockedChapter,
  xp,
  footer,
}: ChapterSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const { isTablet } = useWindowClass();
  const corpus = useCorpus();
  const words = corpus.getChapterWords(chapter.id);
  const era = corpus.getEra(chapter.eraId);
  const eraFraction = useEraStep(era).fraction;
  return (
    <SummaryScreen
      artwork={
        <Entrance effect="zoom" style={styles.artwork}>
          <View>
            <EraEmblem entry={chapter} size={isTablet ? 160 : 84} hasRing />
            <View style={styles.doneIcon}>
              <StatusIcon status="done" />
            </View>
          </View>
          <AppText variant="overline" color="textMuted" isCentered>
            {chapter.title[language]}
          </AppText>
        </Entrance>
      }
      title={t('story.completion.chapterTitle')}
      tiles={
        <>
          <StatTile
            value={String(words.length)}
            caption={t('story.completion.words', { count: words.length })}
          />
          <StatTile
            value={formatPercent(eraFraction)}
            caption={t('story.completion.ofEra')}
            color="primary"
          />
          <XpTile gainedXp={XP_REWARDS.chapterDone} />
        </>
      }
      xpBefore={xp - XP_REWARDS.chapterDone}
      xpAfter={xp}
      hasCelebration
      footer={footer}
    >
      <RevealedWords words={words} />
      {unlockedChapter && (
        <Card style={styles.unlockedCard}>
          <View style={styles.unlockedLabel}>
            <ChapterLabel
              chapter={unlockedChapter}
              overline={t('story.completion.chapterUnlocked', { order: unlockedChapter.order })}
            />
          </View>
          <LockOpen size={22} color={palette.rewardText} />
        </Card>
      )}
    </SummaryScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  artwork: { alignItems: 'center', gap: SPACING.sm },
  doneIcon: { position: 'absolute', right: '3%', bottom: '3%' },
  unlockedCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: palette.reward,
  },
  unlockedLabel: { flex: 1 },
}));
