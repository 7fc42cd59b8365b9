import interfaceIconNames from '@/assets/interface-icons.json';
import { hasIcon } from '@/scripts/corpus/icon-set';
import { CORPUS_DIRECTORY, readCorpusFiles } from '@/scripts/corpus/read-corpus-files';
import { CORPUS_RULES } from '@/scripts/corpus/rules/corpus-rules';
import { formatViolation } from '@/scripts/corpus/violation';

const files = readCorpusFiles(CORPUS_DIRECTORY);

test.each(Object.entries(CORPUS_RULES))('%s', (_ruleName, findViolations) => {
  expect(findViolations(files).map(formatViolation)).toEqual([]);
});

test('every interface icon exists', () => {
  expect(interfaceIconNames.filter((iconName) => !hasIcon(iconName))).toEqual([]);
});
