import type { Chapter, Corpus, Quest, Word } from '@/lib/corpus/types';

import type { CorpusFiles } from './read-corpus-files';
import type { ChapterFile } from './schemas';
import { assertNoViolations } from './violation';

function createChapter(chapterFile: ChapterFile): Chapter {
  const { id, eraId, order, icon, title, subtitle, contextText, quests } = chapterFile;
  const questIds = quests.map((quest) => quest.id);
  return { id, eraId, order, icon, title, subtitle, contextText, questIds };
}

function createQuests(chapterFile: ChapterFile): Quest[] {
  return chapterFile.quests.map((quest, index) => ({
    ...quest,
    chapterId: chapterFile.id,
    order: index + 1,
  }));
}

function createWords(chapterFile: ChapterFile): Word[] {
  return chapterFile.words.map((entry) => {
    const word = { ...entry, eraId: chapterFile.eraId, chapterId: chapterFile.id };
    delete word.stressException;
    return word;
  });
}

/** Merges the files into the `Corpus` that the app loads. Throws if a file is malformed. */
export function mergeCorpus({ eras, sources, chapters, schemaViolations }: CorpusFiles): Corpus {
  assertNoViolations(schemaViolations);
  return {
    eras: [...eras].sort((first, second) => first.order - second.order),
    chapters: chapters.map(createChapter),
    quests: chapters.flatMap(createQuests),
    words: chapters.flatMap(createWords),
    sources: [...sources].sort((first, second) => first.year - second.year),
  };
}
