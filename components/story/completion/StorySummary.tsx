import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SummaryScreen } from '@/components/progress/SummaryScreen';
import { EraArches } from '@/components/story/EraArches';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Pictogram } from '@/components/ui/Pictogram';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';

import { ChapterTotalTiles } from './ChapterTotalTiles';

interface StorySummaryProps {
  xp: number;
}

/** Celebrates the end of the whole story. */
export function StorySummary({ xp }: StorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { chapters } = useCorpus();
  const returnToEraMap = useReturnToEraMap();
  return (
    <SummaryScreen
      artwork={<EraArches />}
      title={t('story.completion.storyTitle')}
      tiles={<ChapterTotalTiles chapters={chapters} />}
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
      <BarkPanel style={styles.messagePanel}>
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

const styles = StyleSheet.create({
  messagePanel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
