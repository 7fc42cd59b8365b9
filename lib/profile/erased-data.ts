import type { Corpus } from '@/lib/corpus/types';
import type { ResetOptions } from '@/lib/progress/profile-rules';
import type { Progress } from '@/lib/progress/types';

import { getProgressTotals } from './progress-totals';

export interface ErasedData {
  category:
    'xp' | 'words' | 'chapters' | 'favourites' | 'statistics' | 'wordSets' | 'notes' | 'settings';
  /** The amount that is stored now. Absent for a category that has no single count. */
  count?: number;
}

/** Lists what `resetProgress` deletes when it is called with the same `options`. */
export function listErasedData(
  progress: Progress,
  corpus: Corpus,
  options: ResetOptions,
): ErasedData[] {
  const totals = getProgressTotals(progress, corpus);
  const learningData: ErasedData[] = [
    { category: 'xp', count: progress.profile.xp },
    { category: 'words', count: totals.collectedCount },
    { category: 'chapters', count: totals.doneChapterCount },
    { category: 'favourites', count: totals.favouriteCount },
    { category: 'statistics' },
  ];
  const userContent: ErasedData[] = [
    { category: 'wordSets', count: progress.wordSets.length },
    { category: 'notes', count: totals.noteCount },
    { category: 'settings' },
  ];
  return options.keepsUserContent ? learningData : [...learningData, ...userContent];
}
