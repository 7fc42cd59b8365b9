import { mergeCorpus } from '@/scripts/corpus/merge-corpus';
import { readCorpusFiles } from '@/scripts/corpus/read-corpus-files';
import type { ChapterFile } from '@/scripts/corpus/schemas';

import { createChapter, createWord, ERA, SOURCE_DETAILS } from './fixtures/corpus-entries';
import { createTemporaryDirectory } from './fixtures/temporary-directory';

const CHAPTER_PATH = 'kievan-rus/01-steppe.json';

function serializeChapter(overrides: Partial<ChapterFile> = {}) {
  return JSON.stringify({ ...createChapter(overrides), filePath: undefined });
}

function buildCorpus(chapterJsonByFilePath: Record<string, string>) {
  const directory = createTemporaryDirectory({
    'eras.json': JSON.stringify([ERA]),
    'sources.json': JSON.stringify({ slovo: SOURCE_DETAILS }),
    ...chapterJsonByFilePath,
  });
  return mergeCorpus(readCorpusFiles(directory));
}

test('sorts chapters by era and then by order', () => {
  const { chapters } = buildCorpus({
    'imperial/01-ball.json': serializeChapter({ id: 'ball', eraId: 'imperial' }),
    'kievan-rus/02-market.json': serializeChapter({ id: 'market', order: 2 }),
    [CHAPTER_PATH]: serializeChapter(),
  });

  expect(chapters.map((chapter) => chapter.id)).toEqual(['steppe', 'market', 'ball']);
});

test('fills in the derived fields', () => {
  expect(buildCorpus({ [CHAPTER_PATH]: serializeChapter() })).toMatchObject({
    chapters: [{ questIds: ['steppe-1'] }],
    quests: [{ chapterId: 'steppe', order: 1 }],
    words: [{ eraId: 'kievan-rus', chapterId: 'steppe' }],
    sources: [{ id: 'slovo' }],
  });
});

test('omits stressException', () => {
  const words = [createWord({ stressException: 'Dal gives this stress.' })];

  const corpus = buildCorpus({ [CHAPTER_PATH]: serializeChapter({ words }) });

  expect(corpus.words[0]).not.toHaveProperty('stressException');
});

test('a schema error names the file, the word and the field', () => {
  const words = [createWord({ stressIndex: -1 })];

  expect(() => buildCorpus({ [CHAPTER_PATH]: serializeChapter({ words }) })).toThrow(
    '01-steppe.json: шелом: words.0.stressIndex',
  );
});

test('a JSON syntax error names the file', () => {
  expect(() => buildCorpus({ [CHAPTER_PATH]: '{' })).toThrow('01-steppe.json: SyntaxError');
});
