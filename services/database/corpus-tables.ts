import type { Chapter, Era, Quest, Source, Word } from '@/lib/corpus/types';

import type { Table } from './table';

export const ERA_TABLE: Table<Era> = {
  name: 'Era',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    order: 'scalar',
    title: 'json',
    subtitle: 'json',
    hallTitle: 'json',
    startYear: 'scalar',
    endYear: 'scalar',
  },
};

export const SOURCE_TABLE: Table<Source> = {
  name: 'Source',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    title: 'json',
    author: 'json',
    centuryLabel: 'json',
    year: 'scalar',
    credit: 'json',
  },
};

export const CHAPTER_TABLE: Table<Chapter> = {
  name: 'Chapter',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    eraId: 'scalar',
    order: 'scalar',
    icon: 'scalar',
    title: 'json',
    subtitle: 'json',
    contextText: 'json',
    questIds: 'json',
  },
};

export const QUEST_TABLE: Table<Quest> = {
  name: 'Quest',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    chapterId: 'scalar',
    order: 'scalar',
    gameType: 'scalar',
    wordIds: 'json',
  },
};

export const WORD_TABLE: Table<Word> = {
  name: 'Word',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    eraId: 'scalar',
    chapterId: 'scalar',
    headword: 'scalar',
    stressIndex: 'scalar',
    historicalSpelling: 'scalar',
    partOfSpeech: 'scalar',
    category: 'scalar',
    difficulty: 'scalar',
    icon: 'scalar',
    synonymGroup: 'scalar',
    isTimelineEligible: 'boolean',
    modernRelative: 'scalar',
    meaning: 'json',
    description: 'json',
    origin: 'json',
    context: 'json',
    examples: 'json',
  },
};
