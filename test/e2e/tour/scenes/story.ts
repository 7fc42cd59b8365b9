import { corpus } from '@/test/support/shipped-corpus';

import type { Scene } from '../scene';

const [firstEra] = corpus.eras;
const lastEra = corpus.eras.at(-1);
const [firstChapter, secondChapter] = corpus.chapters;
const lastChapter = corpus.chapters.at(-1);

export const STORY_SCENES: Scene[] = [
  {
    name: 'first launch',
    async visitStates(app) {
      await app.openApp('/');
      await app.capture('map-fresh', app.getButton('story.map.start'));
      const sheetButton = app.getButton('story.locked.toCurrentChapter');
      await app.getButtonWithText(lastEra.title[app.language]).tap();
      await app.capture('era-locked-sheet', sheetButton);
      await app.tapButton('common.close');
      await app.getText('story.map.allChapters').tap();
      await app.capture('era-fresh', app.getButton('common.back'));
      await app.getButtonWithText(secondChapter.title[app.language]).tap();
      await app.capture('chapter-locked-sheet', sheetButton);
      await app.tapButton('story.locked.toCurrentChapter');
      await app.capture('chapter', app.getHeading(firstChapter.title[app.language]));
      const { meaning } = corpus.getChapterWords(firstChapter.id)[2];
      await app.capture('chapter-words', app.getButtonWithText(meaning[app.language]));
      await app.capture('chapter-quests', app.getText('story.chapter.questStatuses.current'));
      await app.page.getByRole('link').first().tap();
      await app.capture('chapter-word-sheet', app.getButton('story.chapter.wordDetail'));
    },
  },
  {
    name: 'story in progress',
    async visitStates(app) {
      await app.openApp('/', { sample: 'mid-story' });
      await app.capture('map-in-progress', app.getButton('story.map.continue'));
      await app.getText('story.map.allChapters').tap();
      await app.capture('era-in-progress', app.getButton('common.back'));
      await app.openApp(`/chapter/${lastChapter.id}`);
      await app.capture('chapter-locked', app.getHeading(lastChapter.title[app.language]));
      await app.tapButton('common.back');
      await app.tapTab('museum');
      await app.tapButton('museum.guide');
      await app.page.getByRole('switch').tap();
      await app.tapButton('common.close');
      await app.tapTab('story');
      await app.getButtonWithText(lastEra.title[app.language]).tap();
      await app.getButtonWithText(lastChapter.title[app.language]).tap();
      await app.capture('chapter-dictionary-mode', app.getText('story.locked.dictionaryMode'));
    },
  },
  {
    name: 'finished story',
    async visitStates(app) {
      const eraEndId = corpus.getEraChapters(firstEra.id).at(-1).id;
      await app.openApp(`/chapter-complete/${eraEndId}`, { sample: 'complete' });
      await app.tapButton('story.completion.continue');
      await app.capture('era-summary', app.getText('story.completion.eraTitle'));
      await app.openApp(`/chapter-complete/${lastChapter.id}`);
      await app.tapButton('story.completion.continue');
      await app.capture('story-summary', app.getText('story.completion.storyTitle'));
      await app.tapButton('story.toMap');
      await app.capture('map-complete', app.getButton('story.map.play'));
    },
  },
];
