export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every supported language. */
export type LocalizedText = Record<Language, string>;

/** Era ids in chronological order. */
export const ERA_IDS = [
  'early-rus',
  'kievan-rus',
  'muscovite-rus',
  'imperial',
  'twentieth-century',
] as const;
export type EraId = (typeof ERA_IDS)[number];

export const GAME_TYPES = [
  'quiz',
  'hangman',
  'wordsearch',
  'anagram',
  'pairs',
  'connect',
  'timeline',
] as const;
export type GameType = (typeof GAME_TYPES)[number];

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'conjunction',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const WORD_CATEGORIES = ['historicism', 'archaism', 'semantic-archaism'] as const;
export type WordCategory = (typeof WORD_CATEGORIES)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export interface Era {
  id: EraId;
  order: number;
  title: LocalizedText;
  subtitle: LocalizedText;
  /** Name of the era's section in the museum. */
  hallTitle: LocalizedText;
  startYear: number;
  endYear: number;
}

/** A cited public-domain work. */
export interface Source {
  id: string;
  title: LocalizedText;
  author?: LocalizedText;
  centuryLabel: LocalizedText;
  /** Approximate year of composition. It orders the sources and is never displayed. */
  year: number;
  /** The edition from which the citations were taken. */
  credit: LocalizedText;
}

/** A citation that contains the word. */
export interface Example {
  text: string;
  /** The inflected form, exactly as it occurs in `text`. */
  wordForm: string;
  sourceId: string;
  locator: string;
  /** `ru` is present only for works written before 1700. */
  translation: { ru?: string; en: string };
}

export interface Word {
  id: string;
  eraId: EraId;
  chapterId: string;
  headword: string;
  /** Zero-based index of the stressed vowel in `headword`. */
  stressIndex: number;
  historicalSpelling?: string;
  partOfSpeech: PartOfSpeech;
  category: WordCategory;
  difficulty: Difficulty;
  /** Name of a game-icons.net icon. */
  icon: string;
  /** Words with the same group never share a question or a board. */
  synonymGroup?: string;
  isTimelineEligible: boolean;
  modernRelative?: string;
  meaning: LocalizedText;
  description: LocalizedText;
  origin: LocalizedText;
  context: LocalizedText;
  examples: Example[];
}

export interface Quest {
  id: string;
  chapterId: string;
  /** One-based position in the chapter. */
  order: number;
  gameType: GameType;
  wordIds: string[];
}

export interface Chapter {
  id: string;
  eraId: EraId;
  /** One-based position in the era. */
  order: number;
  icon: string;
  title: LocalizedText;
  subtitle: LocalizedText;
  /**
   * Paragraphs separated by a blank line, with word links written as `[[word-id|form]]`.
   * The last paragraph states the historical facts.
   */
  contextText: LocalizedText;
  questIds: string[];
}

/** All read-only content. Eras, chapters, quests and words are in story order. */
export interface Corpus {
  eras: Era[];
  chapters: Chapter[];
  quests: Quest[];
  words: Word[];
  sources: Source[];
}
