import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wreath } from '@/components/progress/Wreath';
import { EraArches } from '@/components/story/EraArches';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';

/** The end of the era path, shown once every chapter is done. */
export function FinishedStoryCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet, isLandscape } = useWindowClass();
  const wordCount = useCorpus().words.length;
  const isRow = isLandscape && !isTablet;
  return (
    <BarkPanel style={[styles.panel, isRow && styles.row]}>
      {isTablet ? (
        <EraArches />
      ) : (
        <Wreath
          value={String(wordCount)}
          caption={t('story.completion.words', { count: wordCount })}
        />
      )}
      <View style={[styles.body, isRow && styles.fill]}>
        <AppText role="heading" variant="heading" isCentered>
          {t('story.completion.storyTitle')}
        </AppText>
        <AppText isCentered>{t('story.completion.storyMessage')}</AppText>
        <ButtonRow
          buttons={[
            {
              label: t('story.toMuseum'),
              variant: 'secondary',
              onPress: () => router.navigate('/museum'),
            },
            { label: t('story.map.play'), onPress: () => router.navigate('/games') },
          ]}
        />
      </View>
    </BarkPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 2,
    borderColor: palette.reward,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  body: { gap: SPACING.md },
  fill: { flex: 1 },
}));
