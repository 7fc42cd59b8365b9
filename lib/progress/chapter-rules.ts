import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Chapter, Quest } from '@/lib/corpus/types';
import { findPreviousChapter } from '@/lib/story/story-order';

import type { ChapterProgress, ChapterStatus, Progress, ProgressChange } from './types';

function createChapterProgress(chapterId: string): ChapterProgress {
  return { chapterId, status: 'in_progress', questsDone: [] };
}

/** An unopened chapter is available if it is the first or its predecessor is done. */
export function getChapterStatus(
  corpus: CorpusIndex,
  chapters: Progress['chapters'],
  chapterId: string,
): ChapterStatus {
  const stored = chapters[chapterId];
  if (stored) {
    return stored.status;
  }
  const previous = findPreviousChapter(corpus, corpus.getChapter(chapterId));
  return !previous || chapters[previous.id]?.status === 'done' ? 'available' : 'locked';
}

/** Returns the id of the chapter's first unfinished quest, if there is one. */
export function findNextQuestId(
  chapter: Chapter,
  chapters: Progress['chapters'],
): string | undefined {
  return chapter.questIds.find((questId) => !chapters[chapter.id]?.questsDone.includes(questId));
}

/** Moves an available chapter to `in_progress`. Any other status is left unchanged. */
export function startChapter(
  progress: Progress,
  corpus: CorpusIndex,
  chapterId: string,
): ProgressChange {
  const isAvailable = getChapterStatus(corpus, progress.chapters, chapterId) === 'available';
  return isAvailable ? { chapter: createChapterProgress(chapterId) } : {};
}

export interface QuestCompletion {
  chapter: ChapterProgress;
  /** True only for the quest that moves the chapter to `done`, never for a replay. */
  isChapterCompleted: boolean;
}

export function completeQuest(
  progress: Progress,
  corpus: CorpusIndex,
  quest: Quest,
  now: Date,
): QuestCompletion {
  const stored = progress.chapters[quest.chapterId] ?? createChapterProgress(quest.chapterId);
  const questsDone = [...new Set([...stored.questsDone, quest.id])];
  const isChapterCompleted =
    stored.status !== 'done' &&
    corpus.getChapter(quest.chapterId).questIds.every((questId) => questsDone.includes(questId));
  const chapter: ChapterProgress = isChapterCompleted
    ? { ...stored, questsDone, status: 'done', completedAt: now.toISOString() }
    : { ...stored, questsDone };
  return { chapter, isChapterCompleted };
}
