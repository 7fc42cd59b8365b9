import { createSearchKey } from '@/lib/text/normalize';

import { findExcerpts, listSourceIds, readPassages } from '../reference/passages';
import { formatStressEntry, readStressEntries } from '../reference/stress-lists';
import { exitWithUsage } from './usage';

const MAX_EXCERPTS_PER_SOURCE = 5;

const [sourcesDirectory, stem] = process.argv.slice(2);
if (!sourcesDirectory || !stem) exitWithUsage('corpus:lookup', '<sources-directory> <stem>');

console.log('sourceId\tlocator\texcerpt');
for (const sourceId of listSourceIds(sourcesDirectory)) {
  const excerpts = findExcerpts(readPassages(sourcesDirectory, sourceId), stem);
  for (const { locator, text } of excerpts.slice(0, MAX_EXCERPTS_PER_SOURCE)) {
    console.log(`${sourceId}\t${locator}\t${text}`);
  }
  const omittedCount = excerpts.length - MAX_EXCERPTS_PER_SOURCE;
  if (omittedCount > 0) console.log(`${sourceId}\t\t(${omittedCount} more)`);
}

console.log('\nStress lists:');
const stemKey = createSearchKey(stem);
for (const entry of readStressEntries(sourcesDirectory)) {
  if (entry.searchKey.startsWith(stemKey)) console.log(formatStressEntry(entry));
}
