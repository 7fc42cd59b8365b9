import { useProgress } from '@/hooks/useProgress';
import type { ChapterStatus } from '@/lib/progress/types';
import type { StepStatus } from '@/lib/story/story-progress';

/** Reports whether an era or a chapter with `status` opens. Dictionary mode opens locked ones. */
export function useIsReadable(status: StepStatus | ChapterStatus): boolean {
  return useProgress(({ profile }) => status !== 'locked' || profile.isDictionaryMode);
}
