import { MAX_NOTE_LENGTH } from '@/lib/progress/word-rules';
import { corpus } from '@/test/support/shipped-corpus';

import type { Scene } from '../scene';

const [firstWord] = corpus.words;
const [longestWord] = corpus.words.toSorted(
  (first, second) => second.headword.length - first.headword.length,
);

export const MUSEUM_SCENES: Scene[] = [
  {
    name: 'empty museum',
    async visitStates(app) {
      await app.openApp('/museum');
      await app.capture('museum-fresh', app.getText('museum.introduction.title'));
      await app.getButtonWithText(app.t('museum.status.hidden', { letter: '' })).tap();
      await app.capture('museum-hidden-word-sheet', app.getText('museum.hidden.title'));
      await app.tapButton('common.close');
      for (const filter of ['collected', 'learned', 'favourite']) {
        await app.tapButton(`museum.filters.${filter}`);
        await app.capture(`museum-empty-${filter}`, app.getText(`museum.empty.${filter}.title`));
      }
      await app.tapButton('museum.filters.all');
      await app.fillTextField('qqqq');
      await app.capture('museum-no-matches', app.getText('museum.empty.noMatches.title'));
      await app.fillTextField(longestWord.headword);
      await app.capture('museum-hidden-matches', app.getText('museum.empty.hiddenMatches.message'));
      await app.tapButton('museum.empty.hiddenMatches.action');
      await app.tapButton('museum.filters.learned');
      await app.capture(
        'museum-filtered-matches',
        app.getText('museum.empty.filteredMatches.title'),
      );
      await app.tapButton('museum.empty.filteredMatches.action');
      await app.tapButton('common.clearSearch');
      await app.capture('museum-dictionary-mode', app.getText('museum.dictionary.status'));
    },
  },
  {
    name: 'museum with a collection',
    async visitStates(app) {
      const title = app.getHeading(app.t('common.tabs.museum'));
      await app.openApp('/museum', { sample: 'mid-story' });
      await app.capture('museum', title);
      await app.tapButton('museum.guide');
      await app.capture('museum-guide', app.getButton('common.close'));
      await app.tapButton('common.close');
      await app.fillTextField(firstWord.headword.slice(0, 3));
      await app.capture('museum-search', app.page.getByText(firstWord.meaning[app.language]));
      await app.getButtonWithText(firstWord.headword).tap();
      await app.capture('word', app.getButton('word.removeFavourite'));
      await app.capture('word-facts', app.getText('word.difficulty'));
      await app.capture('word-note', app.getButton('word.note.edit'));
      await app.tapButton('word.note.delete');
      await app.capture('note-deletion-dialog', app.getText('word.note.deletion.title'));
      await app.tapButton('common.cancel');
      await app.tapRow('sets.membership.add');
      await app.capture('word-sets-sheet', app.page.getByRole('checkbox'));
    },
  },
  {
    name: 'entry of the longest word',
    async visitStates(app) {
      await app.openApp(`/word/${longestWord.id}`);
      await app.capture('word-longest', app.getButton('word.addFavourite'));
      await app.capture('word-without-progress', app.getButton('word.note.add'));
      await app.tapRow('sets.membership.add');
      await app.capture('word-sets-sheet-empty', app.getButton('sets.create'));
      await app.tapButton('common.close');
      await app.tapButton('word.note.add');
      await app.capture('note-editor', app.getButton('word.note.done'));
      await app.fillTextField(''.padEnd(MAX_NOTE_LENGTH + 20, longestWord.context[app.language]));
      await app.capture('note-too-long', app.getButton('word.note.done'));
      await app.tapButton('word.note.done');
      await app.capture('note-unsaved-dialog', app.getText('word.note.unsaved.title'));
      await app.tapButton('word.note.unsaved.discard');
      await app.tapButton('word.addFavourite');
      await app.getButton('word.removeFavourite').waitFor();
      await app.openApp('/museum');
      await app.tapButton('museum.filters.favourite');
      await app.capture('museum-longest-tile', app.getButtonWithText(longestWord.headword));
    },
  },
];
