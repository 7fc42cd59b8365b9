import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { returnToEraMap } from '@/components/story/story-routes';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { SPACING } from '@/constants/dimensions';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';

import { TotalTiles } from './TotalTiles';

interface StorySummaryProps {
  xp: number;
}

/** How much lower an arch is than its inner neighbour, as a fraction of the tallest. */
const ARCH_HEIGHT_STEP = 0.15;

/** Every era's illustration in an arched window. They appear in chronological order. */
function EraArches(): ReactElement {
  const styles = useStyles();
  const { eras } = useCorpus();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneHeight = isCompactHeight ? 130 : 200;
  const maxHeight = isTablet ? 300 : phoneHeight;
  const middleIndex = (eras.length - 1) / 2;
  return (
    <View aria-hidden style={styles.arches}>
      {eras.map((era, index) => {
        const height = maxHeight * (1 - ARCH_HEIGHT_STEP * Math.abs(index - middleIndex));
        return (
          <Entrance key={era.id} delayMs={index * STANDARD_DURATION_MS} style={styles.era}>
            <EraIllustration eraId={era.id} style={[styles.arch, { height }]} />
            <AppText
              variant="footnoteBold"
              color="rewardText"
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {era.startYear}
            </AppText>
          </Entrance>
        );
      })}
    </View>
  );
}

/** Celebrates the end of the whole story. */
export function StorySummary({ xp }: StorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { chapters } = useCorpus();
  return (
    <SummaryScreen
      artwork={<EraArches />}
      title={t('story.completion.storyTitle')}
      tiles={<TotalTiles chapters={chapters} />}
      xpBefore={xp}
      xpAfter={xp}
      hasCelebration
      footer={
        <ButtonRow
          buttons={[
            { label: t('story.toMap'), variant: 'secondary', onPress: returnToEraMap },
            { label: t('story.toMuseum'), onPress: () => router.dismissTo('/museum') },
          ]}
        />
      }
    >
      <BarkPanel style={styles.epilogue}>
        <Pictogram name="quill-ink" size={48} color={palette.error} />
        <AppText variant="reading" isCentered>
          {t('story.completion.storyMessage')}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('story.completion.storyAdvice')}
        </AppText>
      </BarkPanel>
    </SummaryScreen>
  );
}

const useStyles = createStyleHook((palette) => ({
  arches: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    marginVertical: SPACING.sm,
  },
  era: { flex: 1, gap: SPACING.xs },
  arch: {
    borderTopLeftRadius: 64,
    borderTopRightRadius: 64,
    borderWidth: 2,
    borderColor: palette.reward,
  },
  epilogue: { alignItems: 'center', gap: SPACING.md },
}));
