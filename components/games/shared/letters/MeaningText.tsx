import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { usePromptSize } from '@/hooks/games/usePromptSize';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';

interface MeaningTextProps {
  word: Word;
}

/** The meaning of the word to be spelled. */
export function MeaningText({ word }: MeaningTextProps): ReactElement {
  const language = useLanguage();
  const promptSize = usePromptSize();
  return (
    <AppText
      testID="spelling-meaning"
      variant="lead"
      isCentered
      style={promptSize !== 'medium' && styles[promptSize]}
    >
      {word.meaning[language]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 17, lineHeight: 24 },
  large: { fontSize: 30, lineHeight: 42 },
});
