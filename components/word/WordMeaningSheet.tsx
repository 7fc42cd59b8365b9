import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';

import { Headword } from './Headword';

interface WordMeaningSheetProps {
  word: Word;
  title: string;
  onClose: () => void;
  footer: ReactNode;
}

/** A short explanation of a word, shown over the screen on which it was found. */
export function WordMeaningSheet({ word, ...sheetProps }: WordMeaningSheetProps): ReactElement {
  const language = useLanguage();
  return (
    <Sheet {...sheetProps}>
      <BarkPanel style={styles.panel}>
        <EraEmblem entry={word} size={72} isOnTint />
        <View style={styles.texts}>
          <Headword word={word} variant="title" />
          <AppText variant="bodyBold">{word.meaning[language]}</AppText>
        </View>
      </BarkPanel>
      <AppText variant="reading">{word.description[language]}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
