import { getGameUrl, getHubGameUrl } from '@/test/support/game-url';

import { answerQuiz, closeFeedback } from '../game-moves';
import type { Scene } from '../scene';

const FILTER_CHIP_KEYS = {
  era: 'common.allEras',
  difficulty: 'hub.filters.titles.difficulty',
  chapter: 'hub.filters.titles.chapterId',
  'word-set': 'hub.filters.titles.wordSetId',
};

export const HUB_SCENES: Scene[] = [
  {
    name: 'hub of a new user',
    async visitStates(app) {
      await app.openApp('/games');
      await app.capture('hub-fresh', app.getText('hub.review.empty.title'));
      await app.tapButton('hub.review.empty.action');
      await answerQuiz(app, { isCorrect: true });
      await closeFeedback(app);
      await app.tapButton('games.closeGame');
      await app.tapButton('common.leave');
      await app.capture('hub-review-scheduled', app.getText('hub.review.scheduled.title'));
    },
  },
  {
    name: 'hub filters',
    async visitStates(app) {
      await app.openApp('/games', { sample: 'mid-story' });
      await app.capture('hub-review-due', app.getText('hub.review.due.title'));
      await app.capture('hub-end', app.getText('hub.wordSetCount', { count: 1 }));
      for (const [filterName, chipKey] of Object.entries(FILTER_CHIP_KEYS)) {
        await app.tapButton(chipKey);
        await app.capture(`hub-filter-${filterName}`, app.getButton('common.close'));
        await app.tapButton('common.close');
      }
      await app.tapButton('hub.filters.titles.isFavouritesOnly');
      await app.capture('hub-filtered', app.getButton('hub.filters.clearLabel'));
      await app.tapRow('games.names.pairs');
      await app.capture('hub-widening-sheet', app.getButton('hub.widening.action'));
    },
  },
  {
    name: 'review',
    async visitStates(app) {
      await app.openApp(getGameUrl({ origin: 'review' }), { sample: 'mid-story' });
      for (const questionType of ['word-to-meaning', 'meaning-to-word', 'citation-to-word']) {
        await app.capture(`review-${questionType}`, app.getText(`quiz.questions.${questionType}`));
        await app.page.getByTestId('quiz-option').first().tap();
        await closeFeedback(app);
      }
    },
  },
  {
    name: 'games without words',
    async visitStates(app) {
      await app.openApp(getGameUrl({ origin: 'review' }));
      await app.capture('review-nothing-due', app.getText('games.nothingDue.title'));
      await app.openApp(getHubGameUrl('quiz', { isFavouritesOnly: true }));
      await app.capture('game-not-enough-words', app.getText('games.notEnoughWords.title'));
    },
  },
];
