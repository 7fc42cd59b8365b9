import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import interfaceIconNames from '@/assets/interface-icons.json';
import type { Corpus } from '@/lib/corpus/types';
import { getIconPath } from '@/scripts/corpus/icon-set';
import { mergeCorpus } from '@/scripts/corpus/merge-corpus';
import { CORPUS_DIRECTORY, readCorpusFiles } from '@/scripts/corpus/read-corpus-files';
import { findUnknownIcons } from '@/scripts/corpus/rules/icon-rules';
import { assertNoViolations } from '@/scripts/corpus/violation';

function collectIconPaths({ chapters, words }: Corpus): Record<string, string> {
  const contentIconNames = [...chapters, ...words].map((entry) => entry.icon);
  const iconNames = [...interfaceIconNames, ...contentIconNames].sort();
  return Object.fromEntries(iconNames.map((iconName) => [iconName, getIconPath(iconName)]));
}

/** Writes `corpus.json`, `corpus-manifest.json` and `icon-paths.json` to `outputDirectory`. */
export async function generateCorpus(outputDirectory: string): Promise<void> {
  const files = readCorpusFiles(CORPUS_DIRECTORY);
  const corpus = mergeCorpus(files);
  assertNoViolations(findUnknownIcons(files));

  const hash = createHash('sha256').update(JSON.stringify(corpus)).digest('hex');
  const contentByFileName = {
    'corpus.json': corpus,
    'corpus-manifest.json': { hash },
    'icon-paths.json': collectIconPaths(corpus),
  };

  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(outputDirectory, fileName), JSON.stringify(content));
  }
}
