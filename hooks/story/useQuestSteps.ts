import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { Chapter, Quest } from '@/lib/corpus/types';
import { getQuestSteps, type QuestStep } from '@/lib/story/story-progress';

/** Returns the quests of `chapter`. `currentQuest` is absent if the chapter is locked or done. */
export function useQuestSteps(chapter: Chapter): { steps: QuestStep[]; currentQuest?: Quest } {
  const chapters = useProgress((progress) => progress.chapters);
  const steps = getQuestSteps(useCorpus(), chapters, chapter);
  return { steps, currentQuest: steps.find((step) => step.status === 'current')?.quest };
}
