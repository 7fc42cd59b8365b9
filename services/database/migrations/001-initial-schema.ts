/** Booleans are stored as 0 or 1. Lists, localised texts and the review state are stored as JSON. */
export const INITIAL_SCHEMA = `
  CREATE TABLE Era (
    id TEXT PRIMARY KEY,
    "order" INTEGER NOT NULL,
    title TEXT NOT NULL,
    subtitle TEXT NOT NULL,
    hallTitle TEXT NOT NULL,
    startYear INTEGER NOT NULL,
    endYear INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    isRetired INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE Source (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    author TEXT,
    centuryLabel TEXT NOT NULL,
    year INTEGER NOT NULL,
    credit TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    isRetired INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE Chapter (
    id TEXT PRIMARY KEY,
    eraId TEXT NOT NULL REFERENCES Era (id),
    "order" INTEGER NOT NULL,
    icon TEXT NOT NULL,
    title TEXT NOT NULL,
    subtitle TEXT NOT NULL,
    contextText TEXT NOT NULL,
    questIds TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    isRetired INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE Quest (
    id TEXT PRIMARY KEY,
    chapterId TEXT NOT NULL REFERENCES Chapter (id),
    "order" INTEGER NOT NULL,
    gameType TEXT NOT NULL,
    wordIds TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    isRetired INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE Word (
    id TEXT PRIMARY KEY,
    eraId TEXT NOT NULL REFERENCES Era (id),
    chapterId TEXT NOT NULL REFERENCES Chapter (id),
    headword TEXT NOT NULL,
    stressIndex INTEGER NOT NULL,
    historicalSpelling TEXT,
    partOfSpeech TEXT NOT NULL,
    category TEXT NOT NULL,
    difficulty INTEGER NOT NULL,
    icon TEXT NOT NULL,
    synonymGroup TEXT,
    isTimelineEligible INTEGER NOT NULL,
    modernRelative TEXT,
    meaning TEXT NOT NULL,
    description TEXT NOT NULL,
    origin TEXT NOT NULL,
    context TEXT NOT NULL,
    examples TEXT NOT NULL,
    sortIndex INTEGER NOT NULL,
    isRetired INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE Profile (
    id TEXT PRIMARY KEY CHECK (id = 'local'),
    xp INTEGER NOT NULL,
    level INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    theme TEXT NOT NULL,
    language TEXT NOT NULL,
    isSoundEnabled INTEGER NOT NULL,
    isHapticsEnabled INTEGER NOT NULL,
    isDictionaryMode INTEGER NOT NULL,
    corpusHash TEXT
  ) STRICT;

  CREATE TABLE WordProgress (
    wordId TEXT PRIMARY KEY REFERENCES Word (id),
    collected INTEGER NOT NULL,
    collectedVia TEXT,
    correct INTEGER NOT NULL,
    attempts INTEGER NOT NULL,
    correctSessionIds TEXT NOT NULL,
    learned INTEGER NOT NULL,
    favourite INTEGER NOT NULL,
    note TEXT,
    isLastAnswerWrong INTEGER NOT NULL,
    review TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE ChapterProgress (
    chapterId TEXT PRIMARY KEY REFERENCES Chapter (id),
    status TEXT NOT NULL,
    questsDone TEXT NOT NULL,
    completedAt TEXT
  ) STRICT;

  CREATE TABLE GameSession (
    id TEXT PRIMARY KEY,
    gameType TEXT NOT NULL,
    origin TEXT NOT NULL,
    chapterId TEXT REFERENCES Chapter (id),
    questId TEXT REFERENCES Quest (id),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    rounds INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    xpAwarded INTEGER NOT NULL,
    status TEXT NOT NULL
  ) STRICT;

  CREATE INDEX ActiveGameSession ON GameSession (status) WHERE status = 'active';

  CREATE TABLE Answer (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES GameSession (id),
    roundIndex INTEGER NOT NULL,
    wordId TEXT NOT NULL REFERENCES Word (id),
    isCorrect INTEGER NOT NULL,
    answeredAt TEXT NOT NULL,
    localDate TEXT NOT NULL,
    UNIQUE (sessionId, roundIndex)
  ) STRICT;

  CREATE TABLE ArHunt (
    id TEXT PRIMARY KEY,
    target INTEGER NOT NULL,
    found INTEGER NOT NULL,
    wordIds TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    status TEXT NOT NULL
  ) STRICT;

  CREATE TABLE WordSet (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    wordIds TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE GameStats (
    gameType TEXT PRIMARY KEY,
    answerCount INTEGER NOT NULL,
    correctCount INTEGER NOT NULL,
    playCount INTEGER NOT NULL,
    bestScore INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE DailyActivity (
    localDate TEXT PRIMARY KEY,
    answerCount INTEGER NOT NULL
  ) STRICT;
`;
