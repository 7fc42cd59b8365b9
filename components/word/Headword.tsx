import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FittedWord, type FittedWordProps } from '@/components/ui/FittedWord';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';
import { hyphenateWord } from '@/lib/text/hyphenate';
import { addStressMark } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

interface HeadwordProps extends Omit<FittedWordProps, 'text'> {
  word: Word;
  /** Breaks the headword into two lines. */
  isHyphenated?: boolean;
}

/** A headword with its stress mark, fitted to the parent's width. English adds the transliteration. */
export function Headword({
  word,
  isHyphenated = false,
  ...textProps
}: HeadwordProps): ReactElement {
  const language = useLanguage();
  const text = addStressMark(word.headword, word.stressIndex);
  return (
    <View style={styles.container}>
      <FittedWord
        text={isHyphenated ? hyphenateWord(text) : text}
        accessibilityLanguage="ru"
        {...textProps}
      />
      {language === 'en' && (
        <AppText
          variant={textProps.variant === 'subheading' ? 'footnote' : 'body'}
          color="textMuted"
          isCentered={textProps.isCentered}
          maxFontSizeMultiplier={1.3}
        >
          {transliterateWord(word.headword)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
