import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IllustratedCard } from '@/components/ui/IllustratedCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/dimensions';
import { useCollectionCount } from '@/hooks/museum/useCollectionCount';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import type { EraId } from '@/lib/corpus/types';

interface HallHeaderProps {
  eraId: EraId;
}

export const HallHeader = memo(function HallHeader({ eraId }: HallHeaderProps): ReactElement {
  const corpus = useCorpus();
  const title = corpus.getEra(eraId).hallTitle[useLanguage()];
  const collectionCount = useCollectionCount(corpus.getEraWords(eraId));
  return (
    <IllustratedCard
      eraId={eraId}
      accessible
      role="heading"
      aria-label={`${title}. ${collectionCount.label}`}
    >
      <AppText variant="subheading" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <View style={styles.progress}>
        {/* The key stops a recycled header from animating from another hall's value. */}
        <ProgressBar
          key={eraId}
          fraction={collectionCount.fraction}
          label={collectionCount.label}
          style={styles.bar}
        />
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          {collectionCount.text}
        </AppText>
      </View>
    </IllustratedCard>
  );
});

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
