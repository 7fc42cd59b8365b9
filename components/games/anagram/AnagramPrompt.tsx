import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeaningText } from '@/components/games/shared/letters/MeaningText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/dimensions';
import { usePromptSize, type PromptSize } from '@/hooks/games/usePromptSize';
import type { Word } from '@/lib/corpus/types';

interface AnagramPromptProps {
  word: Word;
}

const PROMPT_METRICS: Record<PromptSize, { emblemSize: number; gap: number }> = {
  small: { emblemSize: 60, gap: SPACING.sm },
  medium: { emblemSize: 100, gap: SPACING.md },
  large: { emblemSize: 168, gap: SPACING.xl },
};

export function AnagramPrompt({ word }: AnagramPromptProps): ReactElement {
  const { t } = useTranslation();
  const { emblemSize, gap } = PROMPT_METRICS[usePromptSize()];
  return (
    <BarkPanel style={[styles.panel, { gap }]}>
      <SectionHeading isCentered>{t('anagram.title')}</SectionHeading>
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
