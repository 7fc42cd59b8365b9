import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openChapter, openEra } from '@/components/navigation/routes';
import { ChapterLabel } from '@/components/story/ChapterLabel';
import { EraHeading } from '@/components/story/EraHeading';
import { EraProgressBar } from '@/components/story/EraProgressBar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EraIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useEraLabel } from '@/hooks/story/useEraLabel';
import { useEraStep } from '@/hooks/story/useEraStep';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter } from '@/lib/corpus/types';

interface CurrentEraCardProps {
  /** The chapter that the user plays next. */
  chapter: Chapter;
}

/** The expanded era. Its picture opens the chapter list, and its button opens `chapter`. */
export function CurrentEraCard({ chapter }: CurrentEraCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isLandscape } = useWindowClass();
  const corpus = useCorpus();
  const era = corpus.getEra(chapter.eraId);
  const step = useEraStep(era);
  const label = useEraLabel(step);
  const isStoryStarted = useProgress(({ chapters }) => Object.keys(chapters).length > 0);
  const isRow = isLandscape && !isTablet;
  const landscapeIllustrationStyle = isTablet ? styles.flexibleIllustration : styles.column;
  return (
    <Card style={[styles.card, isRow && styles.row]}>
      <Touchable
        aria-label={`${label}. ${t('story.map.allChapters')}`}
        pressedScale={1}
        onPress={() => openEra(era.id)}
        style={isLandscape ? landscapeIllustrationStyle : styles.illustration}
      >
        <EraIllustration eraId={era.id} style={StyleSheet.absoluteFill} />
        <View aria-hidden style={styles.badge}>
          <Badge
            icon={List}
            text={t('story.map.allChapters')}
            color="text"
            backgroundColor="surface"
          />
        </View>
      </Touchable>
      <View style={[styles.body, isRow && styles.column, isTablet && styles.tabletBody]}>
        <EraHeading era={era} isLarge={isTablet} />
        <EraProgressBar fraction={step.fraction} />
        <ChapterLabel
          chapter={chapter}
          overline={t('story.chapterNumber', { order: chapter.order })}
        />
        <Button
          label={t(isStoryStarted ? 'story.map.continue' : 'story.map.start')}
          onPress={() => openChapter(chapter.id)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, padding: 0, borderWidth: 2, borderColor: palette.reward },
  row: { flexDirection: 'row' },
  column: { width: '50%' },
  illustration: { width: '100%', aspectRatio: ILLUSTRATION_ASPECT_RATIO },
  flexibleIllustration: { flexGrow: 1, minHeight: 240 },
  badge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  body: { gap: SPACING.sm, padding: 14 },
  tabletBody: { gap: SPACING.md, padding: SPACING.xl },
  button: { marginTop: SPACING.xs },
}));
