import { ERA_IDS, LANGUAGES, type EraId, type Example, type Language } from '@/lib/corpus/types';

import type { CorpusFiles } from '../read-corpus-files';
import type { ChapterFile, QuestEntry, WordEntry } from '../schemas';
import type { Violation } from '../violation';

/**
 * Finds all violations of one requirement. The `create…Rule` functions build a rule from a check,
 * which returns one message for each defect of one entry, and add the entry's location.
 */
export type Rule = (files: CorpusFiles) => Violation[];

/** Inclusive bounds. An absent bound is not checked. */
interface Range {
  min?: number;
  max?: number;
}

/** Returns `message` as the only defect if `isSatisfied` is false. */
export function checkCondition(isSatisfied: boolean, message: string): string[] {
  return isSatisfied ? [] : [message];
}

/** Returns a message that names `label` if `value` is out of range. */
export function checkRange(
  label: string,
  value: number,
  { min = 0, max = Infinity }: Range,
): string[] {
  if (value < min) return [`${label} is ${value}, expected at least ${min}`];
  if (value > max) return [`${label} is ${value}, expected at most ${max}`];
  return [];
}

/** Returns a message that names `label` if `actual` differs from `expected`. */
export function checkEqual<Value extends string | number>(
  label: string,
  actual: Value,
  expected: Value,
): string[] {
  return checkCondition(actual === expected, `${label} is ${actual}, expected ${expected}`);
}

/** Returns a message for each repeated element of `values`. */
export function checkUnique(label: string, values: string[]): string[] {
  return values
    .filter((value, index) => values.indexOf(value) !== index)
    .map((value) => `${label} "${value}" is repeated`);
}

/** Runs `check` for each language and prefixes its messages with the language code. */
export function checkLanguages(check: (language: Language) => string[]): string[] {
  return LANGUAGES.flatMap((language) =>
    check(language).map((message) => `${language}: ${message}`),
  );
}

/** Creates a rule that runs `check` once, for a defect that belongs to no single file. */
export function createCorpusRule(check: (files: CorpusFiles) => string[]): Rule {
  return (files) => check(files).map((message) => ({ message }));
}

/** Creates a rule that runs `check` on the chapters of each era. */
export function createEraRule(check: (chapters: ChapterFile[], eraId: EraId) => string[]): Rule {
  return (files) =>
    ERA_IDS.flatMap((eraId) => {
      const chapters = files.chapters.filter((chapter) => chapter.eraId === eraId);
      return check(chapters, eraId).map((message) => ({ filePath: eraId, message }));
    });
}

/** Creates a rule that runs `check` on each chapter. */
export function createChapterRule(check: (chapter: ChapterFile) => string[]): Rule {
  return ({ chapters }) =>
    chapters.flatMap((chapter) =>
      check(chapter).map((message) => ({ filePath: chapter.filePath, message })),
    );
}

/** Creates a rule that runs `check` on each quest and the chapter words that it names. */
export function createQuestRule(check: (quest: QuestEntry, words: WordEntry[]) => string[]): Rule {
  return ({ chapters }) =>
    chapters.flatMap(({ filePath, quests, words }) =>
      quests.flatMap((quest) => {
        const questWords = words.filter((word) => quest.wordIds.includes(word.id));
        return check(quest, questWords).map((message) => ({
          filePath,
          entryName: quest.id,
          message,
        }));
      }),
    );
}

/** Creates a rule that runs `check` on each word. */
export function createWordRule(check: (word: WordEntry, files: CorpusFiles) => string[]): Rule {
  return (files) =>
    files.chapters.flatMap(({ filePath, words }) =>
      words.flatMap((word) =>
        check(word, files).map((message) => ({ filePath, entryName: word.headword, message })),
      ),
    );
}

/** Creates a rule that runs `check` on each example. */
export function createExampleRule(check: (example: Example, files: CorpusFiles) => string[]): Rule {
  return createWordRule((word, files) =>
    word.examples.flatMap((example, index) =>
      check(example, files).map((message) => `examples.${index}: ${message}`),
    ),
  );
}
