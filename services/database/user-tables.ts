import type {
  Answer,
  ArHunt,
  ChapterProgress,
  DailyActivity,
  GameSession,
  GameStats,
  Profile,
  WordProgress,
  WordSet,
} from '@/lib/progress/types';

import type { Table } from './table';

export const PROFILE_TABLE: Table<Profile> = {
  name: 'Profile',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    xp: 'scalar',
    level: 'scalar',
    createdAt: 'scalar',
    theme: 'scalar',
    language: 'scalar',
    isSoundEnabled: 'boolean',
    isHapticsEnabled: 'boolean',
    isDictionaryMode: 'boolean',
  },
};

export const WORD_PROGRESS_TABLE: Table<WordProgress> = {
  name: 'WordProgress',
  primaryKey: 'wordId',
  columns: {
    wordId: 'scalar',
    collected: 'boolean',
    collectedVia: 'scalar',
    correct: 'scalar',
    attempts: 'scalar',
    correctSessionIds: 'json',
    learned: 'boolean',
    favourite: 'boolean',
    note: 'scalar',
    isLastAnswerWrong: 'boolean',
    review: 'json',
    updatedAt: 'scalar',
  },
};

export const CHAPTER_PROGRESS_TABLE: Table<ChapterProgress> = {
  name: 'ChapterProgress',
  primaryKey: 'chapterId',
  columns: { chapterId: 'scalar', status: 'scalar', questsDone: 'json', completedAt: 'scalar' },
};

export const GAME_SESSION_TABLE: Table<GameSession> = {
  name: 'GameSession',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    gameType: 'scalar',
    origin: 'scalar',
    chapterId: 'scalar',
    questId: 'scalar',
    startedAt: 'scalar',
    endedAt: 'scalar',
    rounds: 'scalar',
    correct: 'scalar',
    xpAwarded: 'scalar',
    status: 'scalar',
  },
};

export const ANSWER_TABLE: Table<Answer> = {
  name: 'Answer',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    sessionId: 'scalar',
    roundIndex: 'scalar',
    wordId: 'scalar',
    isCorrect: 'boolean',
    answeredAt: 'scalar',
    localDate: 'scalar',
  },
};

export const AR_HUNT_TABLE: Table<ArHunt> = {
  name: 'ArHunt',
  primaryKey: 'id',
  columns: {
    id: 'scalar',
    target: 'scalar',
    found: 'scalar',
    wordIds: 'json',
    startedAt: 'scalar',
    status: 'scalar',
  },
};

export const WORD_SET_TABLE: Table<WordSet> = {
  name: 'WordSet',
  primaryKey: 'id',
  columns: { id: 'scalar', name: 'scalar', wordIds: 'json', createdAt: 'scalar' },
};

export const GAME_STATS_TABLE: Table<GameStats> = {
  name: 'GameStats',
  primaryKey: 'gameType',
  columns: {
    gameType: 'scalar',
    answerCount: 'scalar',
    correctCount: 'scalar',
    playCount: 'scalar',
    bestScore: 'scalar',
  },
};

export const DAILY_ACTIVITY_TABLE: Table<DailyActivity> = {
  name: 'DailyActivity',
  primaryKey: 'localDate',
  columns: { localDate: 'scalar', answerCount: 'scalar' },
};
