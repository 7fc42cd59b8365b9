import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';
import { addStressMark } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

interface InlineHeadwordProps {
  word: Word;
}

/** A stressed headword as a run inside a Text. English appends the transliteration. */
export function InlineHeadword({ word }: InlineHeadwordProps): ReactElement {
  const language = useLanguage();
  return (
    <>
      {addStressMark(word.headword, word.stressIndex)}
      {language === 'en' && (
        <AppText
          variant="caption"
          isNested
          color="textMuted"
        >{`  ${transliterateWord(word.headword)}`}</AppText>
      )}
    </>
  );
}
