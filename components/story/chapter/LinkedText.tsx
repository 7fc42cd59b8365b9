import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { TextSegment } from '@/lib/corpus/context-text';
import type { Word } from '@/lib/corpus/types';

export interface LinkedTextProps {
  segments: readonly TextSegment[];
  onWordPress: (word: Word) => void;
}

/** The runs of one paragraph, with words highlighted as links. It must be inside a Text. */
export function LinkedText({ segments, onWordPress }: LinkedTextProps): ReactNode {
  const corpus = useCorpus();
  const palette = usePalette();
  return segments.map(({ text, wordId }, index) => {
    if (wordId === undefined) {
      return text;
    }
    const word = corpus.getWord(wordId);
    return (
      <AppText
        isNested
        key={index}
        role="link"
        variant="reading"
        onPress={() => onWordPress(word)}
        style={{ fontFamily: FONT_FAMILIES.serifBold, color: palette.eras[word.eraId].foreground }}
      >
        {text}
      </AppText>
    );
  });
}
