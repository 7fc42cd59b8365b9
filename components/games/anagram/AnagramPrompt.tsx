import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeaningText } from '@/components/games/letters/MeaningText';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass, type WindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

interface AnagramPromptProps {
  word: Word;
}

interface PromptMetrics {
  emblemSize: number;
  gap: number;
}

function getPromptMetrics({ isTablet, isCompactHeight, isLandscape }: WindowClass): PromptMetrics {
  if (isTablet) {
    return { emblemSize: 168, gap: SPACING.xl };
  }
  return isCompactHeight && !isLandscape
    ? { emblemSize: 60, gap: SPACING.sm }
    : { emblemSize: 108, gap: SPACING.md };
}

export function AnagramPrompt({ word }: AnagramPromptProps): ReactElement {
  const { t } = useTranslation();
  const { emblemSize, gap } = getPromptMetrics(useWindowClass());
  return (
    <BarkPanel style={[styles.panel, { gap }]}>
      <AppText role="heading" variant="overline" color="textMuted" isCentered>
        {t('anagram.title')}
      </AppText>
      <EraEmblem entry={word} size={emblemSize} isOnTint />
      <MeaningText word={word} />
    </BarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
});
