import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

interface MeaningTextProps {
  word: Word;
}

/** The meaning of the word to be spelled. */
export function MeaningText({ word }: MeaningTextProps): ReactElement {
  const language = useLanguage();
  const { isTablet, isCompactHeight, isLandscape } = useWindowClass();
  return (
    <AppText
      testID="spelling-meaning"
      variant="lead"
      isCentered
      style={[isCompactHeight && !isLandscape && styles.compact, isTablet && styles.tablet]}
    >
      {word.meaning[language]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  compact: { fontSize: 17, lineHeight: 24 },
  tablet: { fontSize: 30, lineHeight: 42 },
});
