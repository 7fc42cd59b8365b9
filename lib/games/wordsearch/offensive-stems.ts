import { type Direction, getLineCells, type Grid, WORD_DIRECTIONS } from './grid';

/** Obscenities and slurs that random letters must not spell, with ё written as е. */
// prettier-ignore
export const OFFENSIVE_STEMS = [
  'анус', 'бля', 'гавн', 'гандон', 'говн', 'гондон', 'дебил', 'дерьм', 'дроч', 'еба', 'ебе', 'еби',
  'ебл', 'ебн', 'ебу', 'жид', 'жоп', 'залуп', 'лох', 'манда', 'минет', 'муда', 'муди', 'негр',
  'педик', 'пенис', 'пидар', 'пидор', 'пидр', 'пизд', 'порн', 'похаб', 'секс', 'срак', 'срал',
  'сран', 'срат', 'сру', 'ссат', 'сука', 'суки', 'суку', 'сучк', 'трах', 'уеб', 'хач', 'хер',
  'хохол', 'хуе', 'хуи', 'хуй', 'хую', 'хуя', 'чмо', 'чурк', 'шлюх',
];

const READING_DIRECTIONS: Direction[] = WORD_DIRECTIONS.flatMap(({ rowStep, columnStep }) => [
  { rowStep, columnStep },
  { rowStep: -rowStep, columnStep: -columnStep },
]);

/** Returns the cells of every offensive stem that `grid` spells in any of the eight directions. */
export function findOffensiveLines({ size, letters }: Grid): number[][] {
  const lines: number[][] = [];
  for (const stem of OFFENSIVE_STEMS) {
    let startIndex = letters.indexOf(stem.charAt(0));
    while (startIndex !== -1) {
      for (const direction of READING_DIRECTIONS) {
        const cells = getLineCells(size, startIndex, direction, stem.length);
        if (cells?.every((cell, offset) => letters[cell] === stem[offset])) {
          lines.push(cells);
        }
      }
      startIndex = letters.indexOf(stem.charAt(0), startIndex + 1);
    }
  }
  return lines;
}
