import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { Era } from '@/lib/corpus/types';
import { getEraStep, type EraStep } from '@/lib/story/story-progress';

export function useEraStep(era: Era): EraStep {
  const chapters = useProgress((progress) => progress.chapters);
  return getEraStep(useCorpus(), chapters, era);
}
