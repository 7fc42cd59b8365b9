import { CORPUS_DIRECTORY, readCorpusFiles } from '../read-corpus-files';
import { verifyCitations } from '../reference/verify-citations';
import { verifyStresses } from '../reference/verify-stresses';
import { reportViolations } from '../violation';
import { exitWithUsage } from './usage';

const [sourcesDirectory] = process.argv.slice(2);
if (!sourcesDirectory) exitWithUsage('corpus:verify', '<sources-directory>');

const files = readCorpusFiles(CORPUS_DIRECTORY);
const citations = verifyCitations(files, sourcesDirectory);
const stresses = verifyStresses(files, sourcesDirectory);

console.log(`Citations checked: ${citations.checkedCount}`);
console.log(`Stresses checked: ${stresses.checkedCount}`);
console.log(`Headwords in no stress list: ${stresses.unlistedHeadwords.length}`);
console.log(`  ${stresses.unlistedHeadwords.join(', ')}`);
console.log(`Stress exceptions: ${stresses.wordsWithException.length}`);
for (const { headword, stressException } of stresses.wordsWithException) {
  console.log(`  ${headword}: ${stressException}`);
}
reportViolations([...files.schemaViolations, ...citations.violations, ...stresses.violations]);
