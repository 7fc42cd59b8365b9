import { CORPUS_DIRECTORY, readCorpusFiles } from '../read-corpus-files';
import { CORPUS_RULES } from '../rules/corpus-rules';
import { computeStatistics } from '../statistics';
import { reportViolations } from '../violation';

const files = readCorpusFiles(CORPUS_DIRECTORY);

console.table(computeStatistics(files.chapters));
console.log('Targets, not enforced: nonNounPercent 20, and timelineEligible 15 in each era.');
reportViolations(Object.values(CORPUS_RULES).flatMap((findViolations) => findViolations(files)));
