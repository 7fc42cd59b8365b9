import type { ReactElement } from 'react';

import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Pictogram } from '@/components/ui/Pictogram';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { WordSet } from '@/lib/progress/types';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

interface WordSetEmblemProps {
  wordSet?: WordSet;
  size?: number;
}

/** The icon of a set's first word, or a scroll if there is no such word. */
export function WordSetEmblem({ wordSet, size = 42 }: WordSetEmblemProps): ReactElement {
  const palette = usePalette();
  const corpus = useCorpus();
  const firstWord = wordSet && getWordSetWords(wordSet, corpus)[0];
  if (firstWord) {
    return <EraEmblem entry={firstWord} size={size} />;
  }
  return (
    <Disc size={size} color={palette.panel}>
      <Pictogram name="scroll-unfurled" size={size * 0.6} color={palette.rewardText} />
    </Disc>
  );
}
