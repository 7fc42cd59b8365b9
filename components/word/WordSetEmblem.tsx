import type { ReactElement } from 'react';

import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { Pictogram } from '@/components/ui/Pictogram';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { WordSet } from '@/lib/progress/types';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

interface WordSetEmblemProps {
  wordSet: WordSet;
}

const EMBLEM_SIZE_DP = 42;

/** The icon of a set's first word, or a scroll if there is no such word. */
export function WordSetEmblem({ wordSet }: WordSetEmblemProps): ReactElement {
  const palette = usePalette();
  const corpus = useCorpus();
  const firstWord = getWordSetWords(wordSet, corpus).at(0);
  if (firstWord) {
    return <EraEmblem entry={firstWord} size={EMBLEM_SIZE_DP} />;
  }
  return (
    <Disc size={EMBLEM_SIZE_DP} color={palette.panel}>
      <Pictogram name="scroll-unfurled" size={EMBLEM_SIZE_DP * 0.6} color={palette.rewardText} />
    </Disc>
  );
}
