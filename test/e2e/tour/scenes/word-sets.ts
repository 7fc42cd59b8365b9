import { MAX_NAME_LENGTH } from '@/lib/word-sets/word-set-name';

import type { Scene } from '../scene';

const LONGEST_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Путь из варяг в греки. ');
const WORD_COUNT = 3;

export const WORD_SET_SCENES: Scene[] = [
  {
    name: 'new word set',
    async visitStates(app) {
      await app.openApp('/word-sets');
      await app.capture('sets-empty', app.getText('sets.emptyList.title'));
      await app.tapButton('sets.create');
      await app.capture('set-name-dialog', app.getText('sets.name.createTitle'));
      await app.tapButton('sets.name.submit');
      await app.capture('set-name-error', app.getText('sets.name.errors.empty'));
      await app.fillTextField(LONGEST_NAME);
      await app.tapButton('sets.name.submit');
      await app.capture('set-empty', app.getText('sets.emptySet.title'));
      await app.tapButton('sets.chooseWords');
      for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex += 1) {
        await app.page.getByRole('checkbox').nth(wordIndex).tap();
      }
      await app.capture(
        'set-picker',
        app.getButton('sets.picker.selectedCount', { total: WORD_COUNT }),
      );
      await app.fillTextField('qqqq');
      await app.capture('set-picker-no-matches', app.getText('sets.picker.noMatches.title'));
      await app.tapButton('sets.picker.done');
      await app.tapButton('games.names.pairs');
      await app.capture('set-not-enough-words', app.getText('sets.notEnoughWords.title'));
    },
  },
  {
    name: 'existing word set',
    async visitStates(app) {
      const wordSetCard = app.getButtonWithText(app.t('common.wordCount', { count: 8 }));
      await app.openApp('/word-sets', { sample: 'mid-story' });
      await app.capture('sets', wordSetCard);
      await wordSetCard.tap();
      await app.capture('set', app.getText('sets.cards.title'));
      await app.tapButton('sets.cards.open');
      await app.capture('set-card-headword', app.getButton('sets.cards.showMeaning'));
      await app.tapButton('sets.cards.showMeaning');
      await app.capture('set-card-meaning', app.getButton('sets.cards.showHeadword'));
      await app.tapButton('common.back');
      await app.tapButton('sets.rename');
      await app.capture('set-rename-dialog', app.getText('sets.name.renameTitle'));
      await app.tapButton('common.cancel');
      await app.tapButton('sets.delete.action');
      await app.capture('set-deletion-dialog', app.getText('sets.delete.title'));
      await app.openApp('/word-sets/deleted');
      await app.capture('set-deleted', app.getText('sets.deleted.title'));
    },
  },
];
