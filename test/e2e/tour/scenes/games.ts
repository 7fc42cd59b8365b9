import { getHubGameUrl } from '@/test/support/game-url';
import { getLosingLetters, getWinningLetters } from '@/test/support/players/hangman-guesses';
import { getCardWord } from '@/test/support/players/pairs-strategy';

import { emulateDevice } from '../../support/fixtures';
import { playHangmanBoard } from '../../support/players/hangman-player';
import { playPairsBoard } from '../../support/players/pairs-player';
import { getSpellingWord, tapLetters } from '../../support/players/spelling-board';
import { findHiddenWords } from '../../support/players/wordsearch-player';
import { dragByTouch } from '../../support/touch-drag';
import { answerTimeline, closeFeedback } from '../game-moves';
import type { Scene } from '../scene';
import { disableLongTimeouts } from '../timing';

export const GAME_SCENES: Scene[] = [
  {
    name: 'hangman',
    async visitStates(app) {
      const meaning = app.page.getByTestId('spelling-meaning');
      await app.openApp(getHubGameUrl('hangman'));
      await app.capture('hangman-start', meaning);
      const word = await getSpellingWord(app.page);
      const losingLetters = getLosingLetters(word);
      await tapLetters(app.page, [getWinningLetters(word)[0], ...losingLetters.slice(0, 2)]);
      await app.capture('hangman-in-progress', meaning);
      await tapLetters(app.page, losingLetters.slice(2));
      await app.capture('hangman-wrong', app.getText('games.verdict.wrong'));
      await closeFeedback(app);
      await playHangmanBoard(app.page);
      await app.capture('hangman-correct', app.getText('games.verdict.correct'));
    },
  },
  {
    name: 'pairs',
    async visitStates(app) {
      const cards = app.page.getByTestId('pairs-card');
      const mismatchLabel = app.t('pairs.cards.mismatched', { position: 1, text: '' });
      await disableLongTimeouts(app.page);
      await app.openApp(getHubGameUrl('pairs'));
      await app.capture('pairs-start', cards.first());
      await playPairsBoard(app.page);
      await app.capture('pairs-complete', app.getText('games.boardComplete'));
      const labels = await cards.evaluateAll((elements) => elements.map((card) => card.ariaLabel));
      const words = labels.map(getCardWord);

      // The same seed and progress yield the same board, whose pairs are now known.
      await app.openApp(getHubGameUrl('pairs'), { sample: 'fresh' });
      const [, matchedWord, mismatchedWord] = new Set(words);
      await cards.nth(words.indexOf(matchedWord)).tap();
      await cards.nth(words.lastIndexOf(matchedWord)).tap();
      await app.capture('pairs-correct', app.page.getByText('1 / 6').first());
      await cards.first().tap();
      await cards.nth(words.indexOf(mismatchedWord)).tap();
      await app.capture('pairs-mismatch', app.page.getByLabel(mismatchLabel));
    },
  },
  {
    name: 'timeline',
    async visitStates(app) {
      await app.openApp(getHubGameUrl('timeline'));
      await app.capture('timeline-start', app.page.getByTestId('timeline-card'));
      await answerTimeline(app, { isCorrect: true });
      await app.capture('timeline-correct', app.getText('games.verdict.correct'));
      await closeFeedback(app);
      await answerTimeline(app, { isCorrect: false });
      await app.capture('timeline-wrong', app.getText('games.verdict.wrong'));
    },
  },
  {
    name: 'word search',
    async visitStates(app) {
      const getAnswerCount = (count: number) => app.page.getByText(`${count} / 6`);
      await app.openApp(getHubGameUrl('wordsearch'));
      const [firstWord, , ...otherWords] = await findHiddenWords(app.page);
      await app.capture('wordsearch-start', getAnswerCount(0));
      await firstWord.firstCell.tap();
      await app.capture('wordsearch-selection', getAnswerCount(0));
      await dragByTouch(app.page, firstWord.firstCell, firstWord.lastCell);
      await app.capture('wordsearch-correct', getAnswerCount(1));
      await app.tapButton('wordsearch.reveal');
      await app.capture('wordsearch-revealed', getAnswerCount(2));
      for (const { firstCell, lastCell } of otherWords) {
        await dragByTouch(app.page, firstCell, lastCell);
      }
      await app.capture('wordsearch-complete', app.getText('games.boardComplete'));
    },
  },
  {
    name: 'word search started on a tablet',
    async visitStates(app) {
      await emulateDevice(app.page, 'tablet');
      await app.openApp(getHubGameUrl('wordsearch'));
      await app.capture('wordsearch-tablet-grid', app.page.getByTestId('wordsearch-cell').nth(99));
    },
  },
];
