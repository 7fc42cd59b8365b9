import fc from 'fast-check';

import { GAME_TYPES } from '@/lib/corpus/types';
import { createHunt, recordHuntFind } from '@/lib/progress/hunt-rules';
import { resetProgress } from '@/lib/progress/profile-rules';
import { saveNote, toggleFavourite } from '@/lib/progress/word-rules';
import { bundledCorpus } from '@/services/database/bundled-corpus';
import { createSessionStore } from '@/store/session-store';
import { corpus } from '@/test/support/shipped-corpus';
import { createStoreServices, openTestStore } from '@/test/support/test-store';

// One chapter keeps restarts fast and makes actions collide on the same words.
const [chapter] = corpus.chapters;
const words = corpus.getChapterWords(chapter.id);
const corpusAsset = {
  hash: 'first-chapter',
  loadCorpus: () => ({
    ...bundledCorpus.loadCorpus(),
    chapters: [chapter],
    quests: chapter.questIds.map(corpus.getQuest),
    words,
    sources: [],
  }),
};

const ACTION_HANDLERS = {
  playGame: (app, { gameType, answers }) => app.playSession({ gameType, answers }),
  playQuests: (app, { count, flag }) => app.playQuests(chapter.questIds.slice(0, count), flag),
  toggleFavourite: (app, { answers }) =>
    app.commitChange((progress, now) => toggleFavourite(progress, answers[0].wordId, now)),
  saveNote: (app, { answers, text }) =>
    app.commitChange((progress, now) => saveNote(progress, answers[0].wordId, text, now)),
  saveWordSet: (app, { count, text }) =>
    app.commitChange((_progress, now) => ({
      wordSets: [{ id: `set-${count % 3}`, name: text, wordIds: [], createdAt: now.toISOString() }],
    })),
  deleteWordSet: (app, { count }) =>
    app.commitChange(() => ({ deletedWordSetId: `set-${count % 3}` })),
  changeDate: (app, { count }) => app.services.clock.advanceDays(count - 1),

  /** Double-taps `count` quiz answers, then leaves if `flag` is set. */
  async playQuizRounds(app, { count, flag }) {
    const store = createSessionStore(
      app.services,
      app.progressStore,
      { origin: 'hub', gameType: 'quiz', filter: {} },
      false,
    );
    const { startSession, dispatchAction, advanceBoard, leaveSession } = store.getState();
    await startSession();
    for (let roundIndex = 0; roundIndex < count; roundIndex += 1) {
      const action = { selectedWordId: store.getState().board.options[0].id };
      await Promise.all([dispatchAction(action), dispatchAction(action)]);
      advanceBoard();
    }
    if (flag) {
      await leaveSession();
    }
  },

  async playHunt(app, { answers, count }) {
    let hunt = createHunt(
      app.services.createId(),
      answers.map(({ wordId }) => wordId),
      app.services.clock.getNow(),
    );
    for (const wordId of hunt.wordIds.slice(0, count)) {
      ({ hunt } = await app.commitChange((progress, now) =>
        recordHuntFind(progress, hunt, wordId, now),
      ));
    }
  },

  /** Fails the statement after the next `count`; the simulated user then retries. */
  failStatement(app, { count }) {
    let remainingCount = count;
    app.services.driver.shouldFail = (statement) =>
      statement !== 'ROLLBACK' && remainingCount-- === 0;
  },
};

const actionArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(ACTION_HANDLERS)),
  gameType: fc.constantFrom(...GAME_TYPES),
  answers: fc.array(
    fc.record({ wordId: fc.constantFrom(...words.map(({ id }) => id)), isCorrect: fc.boolean() }),
    { minLength: 1, maxLength: 6 },
  ),
  count: fc.nat(10),
  flag: fc.boolean(),
  text: fc.string({ unit: 'grapheme' }),
});

/** A step runs its actions concurrently, then optionally restarts the app or resets progress. */
export const stepsArbitrary = fc.array(
  fc.record({
    actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 4 }),
    ending: fc.oneof(
      { weight: 8, arbitrary: fc.constant('none') },
      { weight: 3, arbitrary: fc.constant('restart') },
      { weight: 1, arbitrary: fc.constant('reset') },
    ),
  }),
  { minLength: 6, maxLength: 12 },
);

async function launchApp(file) {
  const services = await createStoreServices({ corpusAsset, file });
  const store = await openTestStore(services);
  store.progressStore.subscribe(({ writeFailure }) => writeFailure?.resolve('retry'));
  return { ...store, services };
}

/** Runs `steps` on a new installation and calls `checkInvariant` after each one. */
export async function runSteps(steps, checkInvariant) {
  let app = await launchApp();
  for (const { actions, ending } of steps) {
    const progressBefore = app.getProgress();
    await Promise.all(actions.map((action) => ACTION_HANDLERS[action.type](app, action)));
    if (ending === 'reset') {
      await app.commitChange((progress, now) =>
        resetProgress(progress, { keepsUserContent: actions[0].flag }, now),
      );
    }
    if (ending === 'restart') {
      app = await launchApp(app.services.driver.exportFile());
    }
    app.services.driver.shouldFail = () => false;
    await checkInvariant({
      services: app.services,
      progressBefore,
      progress: app.getProgress(),
      ending,
    });
  }
}
