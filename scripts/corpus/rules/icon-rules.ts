import { hasIcon } from '../icon-set';
import type { CorpusFiles } from '../read-corpus-files';
import type { Violation } from '../violation';
import { checkCondition, checkUnique, createChapterRule, createWordRule } from './rule';

function checkIcon({ icon }: { icon: string }): string[] {
  return checkCondition(hasIcon(icon), `icon "${icon}" does not exist`);
}

/** Finds the chapters and words whose icon is not in the icon set. */
export function findUnknownIcons(files: CorpusFiles): Violation[] {
  return [createChapterRule(checkIcon), createWordRule(checkIcon)].flatMap((rule) => rule(files));
}

/** Rules for the icons of chapters and words. */
export const ICON_RULES = {
  'every icon exists': findUnknownIcons,

  'the words of a chapter have different icons': createChapterRule(({ words }) =>
    checkUnique(
      'icon',
      words.map((word) => word.icon),
    ),
  ),
};
