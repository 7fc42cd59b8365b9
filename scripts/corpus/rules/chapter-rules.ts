import path from 'node:path';

import { checkEqual, checkLanguages, checkRange, checkUnique, createChapterRule } from './rule';

/** Rules for the header and the word list of one chapter. */
export const CHAPTER_RULES = {
  'a chapter file is named after its era, order and id': createChapterRule((chapter) => {
    const fileName = `${String(chapter.order).padStart(2, '0')}-${chapter.id}.json`;
    return checkEqual('file path', chapter.filePath, path.join(chapter.eraId, fileName));
  }),

  'a chapter has 10 words': createChapterRule(({ words }) =>
    checkEqual('word count', words.length, 10),
  ),

  'a chapter title has at most 26 characters': createChapterRule(({ title }) =>
    checkLanguages((language) => checkRange('title length', title[language].length, { max: 26 })),
  ),

  'a chapter subtitle has at most 44 characters': createChapterRule(({ subtitle }) =>
    checkLanguages((language) =>
      checkRange('subtitle length', subtitle[language].length, { max: 44 }),
    ),
  ),

  'a chapter has at most one word of each synonym group': createChapterRule(({ words }) =>
    checkUnique(
      'synonymGroup',
      words.flatMap((word) => word.synonymGroup ?? []),
    ),
  ),
};
