import type { CorpusIndex } from '@/lib/corpus/corpus-index';
import type { Chapter, Era, Quest } from '@/lib/corpus/types';
import { findNextQuestId, getChapterStatus } from '@/lib/progress/chapter-rules';
import type { Progress } from '@/lib/progress/types';

/** The status of an era in the story, or of a quest in its chapter. */
export type StepStatus = 'done' | 'current' | 'locked';

export interface EraStep {
  era: Era;
  status: StepStatus;
  /** The share of the era's quests that are done, in [0, 1]. */
  fraction: number;
}

export interface QuestStep {
  quest: Quest;
  status: StepStatus;
}

/** Returns the first chapter that is not done, or `undefined` if the story is finished. */
export function findCurrentChapter(
  corpus: CorpusIndex,
  chapters: Progress['chapters'],
): Chapter | undefined {
  return corpus.chapters.find(({ id }) => chapters[id]?.status !== 'done');
}

/** A corpus update can add or retire quests, so `questsDone` may differ from `chapter.questIds`. */
function getDoneQuestIds({ id, questIds }: Chapter, chapters: Progress['chapters']): string[] {
  const stored = chapters[id];
  return stored?.status === 'done'
    ? questIds
    : questIds.filter((questId) => stored?.questsDone.includes(questId));
}

export function getEraStep(corpus: CorpusIndex, chapters: Progress['chapters'], era: Era): EraStep {
  const eraChapters = corpus.getEraChapters(era.id);
  const questIds = eraChapters.flatMap((chapter) => chapter.questIds);
  const doneQuestIds = eraChapters.flatMap((chapter) => getDoneQuestIds(chapter, chapters));
  const fraction = doneQuestIds.length / questIds.length;
  if (findCurrentChapter(corpus, chapters)?.eraId === era.id) {
    return { era, fraction, status: 'current' };
  }
  return { era, fraction, status: fraction === 1 ? 'done' : 'locked' };
}

/** Returns the quests of `chapter` in order. A locked chapter has no current quest. */
export function getQuestSteps(
  corpus: CorpusIndex,
  chapters: Progress['chapters'],
  chapter: Chapter,
): QuestStep[] {
  const isChapterLocked = getChapterStatus(corpus, chapters, chapter.id) === 'locked';
  const currentQuestId = isChapterLocked ? undefined : findNextQuestId(chapter, chapters);
  return chapter.questIds.map(corpus.getQuest).map((quest) => {
    if (chapters[chapter.id]?.questsDone.includes(quest.id)) {
      return { quest, status: 'done' };
    }
    return { quest, status: quest.id === currentQuestId ? 'current' : 'locked' };
  });
}
