import { ERA_IDS } from '@/lib/corpus/types';

import { SOURCES_FILE_PATH, type CorpusFiles } from '../read-corpus-files';
import type { Violation } from '../violation';
import { CHAPTER_RULES } from './chapter-rules';
import { CONTEXT_TEXT_RULES } from './context-text-rules';
import { ERA_RULES } from './era-rules';
import { EXAMPLE_RULES } from './example-rules';
import { ICON_RULES } from './icon-rules';
import { QUEST_RULES } from './quest-rules';
import { checkEqual, createCorpusRule, type Rule } from './rule';
import { SPELLING_RULES } from './spelling-rules';
import { TYPOGRAPHY_RULES } from './typography-rules';
import { UNIQUENESS_RULES } from './uniqueness-rules';
import { WORD_RULES } from './word-rules';

function findUncitedSources({ sources, chapters }: CorpusFiles): Violation[] {
  const words = chapters.flatMap((chapter) => chapter.words);
  const citedIds = new Set(words.flatMap((word) => word.examples.map(({ sourceId }) => sourceId)));
  return sources
    .filter(({ id }) => !citedIds.has(id))
    .map(({ id }) => ({
      filePath: SOURCES_FILE_PATH,
      entryName: id,
      message: 'source is not cited',
    }));
}

/** Every rule that needs no reference text, keyed by the requirement that it enforces. */
export const CORPUS_RULES = {
  'every file matches its schema': (files): Violation[] => files.schemaViolations,

  'the 5 eras are listed in chronological order': createCorpusRule(({ eras }) =>
    checkEqual(
      'era list',
      eras.map(({ id, order }) => `${order}:${id}`).join(' '),
      ERA_IDS.map((id, index) => `${index + 1}:${id}`).join(' '),
    ),
  ),

  'the corpus has 40 chapters': createCorpusRule(({ chapters }) =>
    checkEqual('total chapter count', chapters.length, 40),
  ),

  'the corpus has 400 words': createCorpusRule(({ chapters }) =>
    checkEqual('total word count', chapters.flatMap(({ words }) => words).length, 400),
  ),

  'every source is cited': findUncitedSources,

  ...ERA_RULES,
  ...CHAPTER_RULES,
  ...CONTEXT_TEXT_RULES,
  ...QUEST_RULES,
  ...WORD_RULES,
  ...EXAMPLE_RULES,
  ...ICON_RULES,
  ...SPELLING_RULES,
  ...TYPOGRAPHY_RULES,
  ...UNIQUENESS_RULES,
} satisfies Record<string, Rule>;
