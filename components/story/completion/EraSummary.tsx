import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { CroppedEraIllustration } from '@/components/story/CroppedEraIllustration';
import { EraHeading } from '@/components/story/EraHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EraIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { LONG_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter, Era } from '@/lib/corpus/types';

import { ChapterTotalTiles } from './ChapterTotalTiles';
import { NextChapterButtons } from './NextChapterButtons';

interface EraSummaryProps {
  era: Era;
  /** The first chapter of the unlocked era. */
  nextChapter: Chapter;
  xp: number;
}

/** The era's illustration as a medallion in a laurel wreath, above the era's title. */
function EraMedallion({ era }: { era: Era }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const language = useLanguage();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneSize = isCompactHeight ? 140 : 220;
  return (
    <Entrance effect="zoom" style={styles.artwork}>
      <View>
        <Pictogram name="laurels" size={isTablet ? 280 : phoneSize} color={palette.reward} />
        <CroppedEraIllustration eraId={era.id} style={styles.medallion} />
      </View>
      <AppText variant="overline" color="textMuted" isCentered>
        {era.title[language]}
      </AppText>
    </Entrance>
  );
}

/** Celebrates a finished era and presents the one that it unlocked. */
export function EraSummary({ era, nextChapter, xp }: EraSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const corpus = useCorpus();
  return (
    <SummaryScreen
      artwork={<EraMedallion era={era} />}
      title={t('story.completion.eraTitle')}
      tiles={<ChapterTotalTiles chapters={corpus.getEraChapters(era.id)} />}
      xpBefore={xp}
      xpAfter={xp}
      hasCelebration
      footer={<NextChapterButtons nextChapterId={nextChapter.id} />}
    >
      <Entrance delayMs={LONG_DURATION_MS}>
        <Card style={styles.card}>
          <View style={styles.texts}>
            <AppText variant="overline" color="rewardText">
              {t('story.completion.eraUnlocked')}
            </AppText>
            <EraHeading era={corpus.getEra(nextChapter.eraId)} />
          </View>
          <EraIllustration eraId={nextChapter.eraId} style={styles.illustration} />
        </Card>
      </Entrance>
    </SummaryScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  artwork: { alignItems: 'center', gap: SPACING.xs },
  medallion: {
    position: 'absolute',
    top: '17%',
    left: '22%',
    width: '56%',
    height: '56%',
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: palette.reward,
    backgroundColor: palette.background,
  },
  card: { padding: 0, borderWidth: 2, borderColor: palette.reward },
  illustration: { width: '100%', aspectRatio: ILLUSTRATION_ASPECT_RATIO },
  texts: { padding: SPACING.lg },
}));
