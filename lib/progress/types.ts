import type { GameType, Language } from '@/lib/corpus/types';
import type { LocalDate } from '@/lib/local-date';
import type { ReviewState } from '@/lib/review/scheduler';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

export interface Settings {
  theme: ThemePreference;
  language: LanguagePreference;
  isSoundEnabled: boolean;
  isHapticsEnabled: boolean;
  /** Makes every word and chapter text readable without collecting or unlocking it. */
  isDictionaryMode: boolean;
}

export interface Profile extends Settings {
  id: 'local';
  xp: number;
  level: number;
  createdAt: string;
}

export type CollectionMethod = 'chapter' | 'ar' | 'game';

export interface WordProgress {
  wordId: string;
  collected: boolean;
  collectedVia?: CollectionMethod;
  correct: number;
  attempts: number;
  /** The first three sessions in which the word was answered correctly. */
  correctSessionIds: string[];
  learned: boolean;
  favourite: boolean;
  note?: string;
  isLastAnswerWrong: boolean;
  /** Absent until the word is answered in a game that tests its meaning. */
  review?: ReviewState;
  updatedAt: string;
}

export type ChapterStatus = 'locked' | 'available' | 'in_progress' | 'done';

/** Stored once a chapter is opened. `locked` and `available` are derived from the story order. */
export interface ChapterProgress {
  chapterId: string;
  status: Extract<ChapterStatus, 'in_progress' | 'done'>;
  questsDone: string[];
  completedAt?: string;
}

type SessionStatus = 'active' | 'finished' | 'abandoned';

/** Where a session was started. */
export type SessionOrigin = 'hub' | 'quest' | 'practice' | 'review';

export interface GameSession {
  id: string;
  gameType: GameType;
  origin: SessionOrigin;
  chapterId?: string;
  questId?: string;
  startedAt: string;
  endedAt?: string;
  /** Number of rounds planned. */
  rounds: number;
  correct: number;
  /** Answer XP plus the finish bonus. Excludes the chapter bonus. */
  xpAwarded: number;
  status: SessionStatus;
}

export interface Answer {
  id: string;
  sessionId: string;
  roundIndex: number;
  wordId: string;
  isCorrect: boolean;
  answeredAt: string;
  localDate: LocalDate;
}

export interface ArHunt {
  id: string;
  target: number;
  found: number;
  wordIds: string[];
  startedAt: string;
  status: SessionStatus;
}

export interface WordSet {
  id: string;
  name: string;
  wordIds: string[];
  createdAt: string;
}

/** Running totals of one game, so that no screen scans the Answer table. */
export interface GameStats {
  gameType: GameType;
  answerCount: number;
  correctCount: number;
  /** Counts finished sessions that were started from the hub, as does `bestScore`. */
  playCount: number;
  bestScore: number;
}

export interface DailyActivity {
  localDate: LocalDate;
  answerCount: number;
}

/** The user data that is held in memory. It always equals what is stored. */
export interface Progress {
  profile: Profile;
  words: Readonly<Record<string, WordProgress>>;
  chapters: Readonly<Record<string, ChapterProgress>>;
  gameStats: readonly GameStats[];
  /** Newest first, so that an answer finds the current day without scanning the history. */
  activity: readonly DailyActivity[];
  /** In order of creation. */
  wordSets: readonly WordSet[];
}

/** The rows that one user action writes. A change is stored in one transaction. */
export interface ProgressChange {
  /** Deletes all user rows before the other fields are written. */
  isReset?: boolean;
  profile?: Profile;
  words?: readonly WordProgress[];
  chapter?: ChapterProgress;
  session?: GameSession;
  answer?: Answer;
  hunt?: ArHunt;
  gameStats?: GameStats;
  activity?: DailyActivity;
  wordSets?: readonly WordSet[];
  deletedWordSetId?: string;
}
