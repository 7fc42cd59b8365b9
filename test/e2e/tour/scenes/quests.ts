import { corpus } from '@/test/support/shipped-corpus';

import { playAnagramBoard } from '../../support/players/anagram-player';
import { getConnectWords } from '../../support/players/connect-player';
import { getSpellingWord, tapLetters } from '../../support/players/spelling-board';
import { answerQuiz, closeFeedback, connectCards } from '../game-moves';
import type { Scene, SceneContext } from '../scene';

const [quizQuest] = corpus.quests;

async function visitQuiz(app: SceneContext) {
  await app.capture('quiz-start', app.page.getByTestId('quiz-headword'));
  await app.tapButton('common.howToPlay');
  await app.capture('game-instructions', app.getButton('common.gotIt'));
  await app.tapButton('common.gotIt');
  await answerQuiz(app, { isCorrect: true });
  await app.capture('quiz-correct', app.getText('games.verdict.correct'));
  await closeFeedback(app);
  await app.tapButton('games.closeGame');
  await app.capture('game-leave-dialog', app.getText('games.leave.title'));
  await app.tapButton('common.stay');
  await answerQuiz(app, { isCorrect: false });
  await app.capture('quiz-wrong', app.getText('games.verdict.wrong'));
  await closeFeedback(app);
  for (let roundIndex = 2; roundIndex < quizQuest.wordIds.length; roundIndex += 1) {
    await answerQuiz(app, { isCorrect: true });
    await closeFeedback(app);
  }
}

async function visitConnect(app: SceneContext) {
  const board = app.page.getByTestId('drag-area');
  const [firstWord, secondWord, ...otherWords] = await getConnectWords(app.page);
  await app.capture('connect-start', board);
  await connectCards(app, firstWord);
  await app.capture('connect-correct', board);
  await connectCards(app, secondWord, otherWords[0]);
  await app.capture('connect-wrong', board);
  for (const word of otherWords) {
    await connectCards(app, word);
  }
  await app.capture('connect-complete', app.getText('games.boardComplete'));
  await closeFeedback(app);
}

async function visitAnagram(app: SceneContext) {
  const meaning = app.page.getByTestId('spelling-meaning');
  await app.capture('anagram-start', meaning);
  const { headword } = await getSpellingWord(app.page);
  await tapLetters(app.page, headword.slice(0, 2));
  await app.capture('anagram-in-progress', meaning);
  await tapLetters(app.page, headword.slice(2));
  await app.capture('anagram-correct', app.getText('games.verdict.correct'));
  await closeFeedback(app);
  await app.tapButton('anagram.reveal');
  await app.capture('anagram-wrong', app.getText('games.verdict.wrong'));
  await closeFeedback(app);
  await playAnagramBoard(app.page);
  await closeFeedback(app);
}

export const QUEST_SCENES: Scene[] = [
  {
    name: 'quiz, connect and anagram quests of the first chapter',
    async visitStates(app) {
      await app.openApp(`/chapter/${quizQuest.chapterId}`);
      await app.tapButton('story.chapter.questNumber', { order: 1, questCount: 3 });
      await visitQuiz(app);
      await app.capture('result', app.getButton('result.nextQuest'));
      await app.capture('result-words', app.getText('result.collectedWords'));
      await app.tapButton('result.nextQuest');
      await visitConnect(app);
      await app.capture(
        'result-level-up',
        app.page.getByLabel(app.t('common.levelProgress')).last(),
      );
      await app.tapButton('result.nextQuest');
      await visitAnagram(app);
      await app.capture('result-chapter-done', app.getButton('result.revealWords'));
      await app.tapButton('result.revealWords');
      await app.capture('chapter-summary', app.getText('story.completion.chapterTitle'));
      await app.capture(
        'chapter-summary-end',
        app.getText('story.completion.chapterUnlocked', { order: 2 }),
      );
    },
  },
];
