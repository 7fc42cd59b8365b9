import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { renderContactSheet, type ContactSheetCell } from '../contact-sheet';
import { chapterFileSchema } from '../schemas';
import { exitWithUsage } from './usage';

function readChapterCells(filePath: string): ContactSheetCell[] {
  const chapter = chapterFileSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  return [
    { iconName: chapter.icon, caption: chapter.id },
    ...chapter.words.map((word) => ({ iconName: word.icon, caption: word.headword })),
  ];
}

const [outputPath, ...inputs] = process.argv.slice(2);
if (!outputPath?.endsWith('.png') || inputs.length === 0) {
  exitWithUsage('corpus:icons', '<output.png> <icon-name|chapter-file>...');
}

const cells = inputs.flatMap((input) =>
  input.endsWith('.json') ? readChapterCells(input) : { iconName: input, caption: '' },
);
void sharp(Buffer.from(renderContactSheet(cells))).toFile(outputPath);
