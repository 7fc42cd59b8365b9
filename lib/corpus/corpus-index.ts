import type { Chapter, Corpus, Era, EraId, Quest, Source, Word } from './types';

/** The corpus with constant-time look-ups. Each single-entry getter throws on an unknown id. */
export interface CorpusIndex extends Corpus {
  getEra: (eraId: EraId) => Era;
  getChapter: (chapterId: string) => Chapter;
  getQuest: (questId: string) => Quest;
  getWord: (wordId: string) => Word;
  getSource: (sourceId: string) => Source;
  getEraChapters: (eraId: EraId) => Chapter[];
  getEraWords: (eraId: EraId) => Word[];
  getChapterWords: (chapterId: string) => Word[];
}

function indexById<Entry extends { id: string }>(
  entryType: string,
  entries: Entry[],
): (id: string) => Entry {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return (id) => {
    const entry = entriesById.get(id);
    if (!entry) {
      throw new Error(`The corpus has no ${entryType} with id "${id}".`);
    }
    return entry;
  };
}

function groupByKey<Entry>(
  entries: Entry[],
  getKey: (entry: Entry) => string,
): (key: string) => Entry[] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(getKey(entry)) ?? [];
    group.push(entry);
    groups.set(getKey(entry), group);
  }
  return (key) => groups.get(key) ?? [];
}

export function createCorpusIndex(corpus: Corpus): CorpusIndex {
  return {
    ...corpus,
    getEra: indexById('era', corpus.eras),
    getChapter: indexById('chapter', corpus.chapters),
    getQuest: indexById('quest', corpus.quests),
    getWord: indexById('word', corpus.words),
    getSource: indexById('source', corpus.sources),
    getEraChapters: groupByKey(corpus.chapters, (chapter) => chapter.eraId),
    getEraWords: groupByKey(corpus.words, (word) => word.eraId),
    getChapterWords: groupByKey(corpus.words, (word) => word.chapterId),
  };
}
