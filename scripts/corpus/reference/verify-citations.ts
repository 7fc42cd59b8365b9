import type { Example } from '@/lib/corpus/types';

import type { CorpusFiles } from '../read-corpus-files';
import { createExampleRule } from '../rules/rule';
import type { Violation } from '../violation';
import { containsCitation, listSourceIds, readPassages, type Passage } from './passages';

interface CitationReport {
  checkedCount: number;
  violations: Violation[];
}

function checkCitation({ text, sourceId, locator }: Example, passages?: Passage[]): string[] {
  if (!passages) return [`sourceId "${sourceId}" has no reference text`];

  const citedPassages = passages.filter((passage) => passage.locator === locator);
  if (citedPassages.some((passage) => containsCitation(passage, text))) return [];

  const otherPassage = passages.find((passage) => containsCitation(passage, text));
  const hint = otherPassage ? `; found at locator "${otherPassage.locator}"` : '';
  return [`"${text}" is not in ${sourceId} at locator "${locator}"${hint}`];
}

/** Checks that every example occurs in the line of the reference text that it cites. */
export function verifyCitations(files: CorpusFiles, sourcesDirectory: string): CitationReport {
  const examples = files.chapters.flatMap(({ words }) => words.flatMap((word) => word.examples));
  const passagesBySourceId = new Map(
    listSourceIds(sourcesDirectory)
      .filter((sourceId) => examples.some((example) => example.sourceId === sourceId))
      .map((sourceId) => [sourceId, readPassages(sourcesDirectory, sourceId)]),
  );
  const findViolations = createExampleRule((example) =>
    checkCitation(example, passagesBySourceId.get(example.sourceId)),
  );
  return { checkedCount: examples.length, violations: findViolations(files) };
}
