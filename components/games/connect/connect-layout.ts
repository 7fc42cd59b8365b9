import { SPACING } from '@/constants/dimensions';
import type { Word } from '@/lib/corpus/types';
import type { ConnectBoard } from '@/lib/games/connect';
import { getFrameCenter, getRowFrame, type Frame, type Point, type Size } from '@/lib/geometry';
import { estimateSerifWidthEm } from '@/lib/text/text-width';

export type ConnectColumn = 'word' | 'meaning';

export interface CardLayout {
  word: Word;
  column: ConnectColumn;
  frame: Frame;
  /** The point on the card's inner edge at which its line ends. */
  port: Point;
}

const GUTTER_WIDTH_FRACTIONS = { normal: 0.19, longWords: 0.11 };
const WORD_WIDTH_FRACTIONS = { normal: 0.34, longWords: 0.44 };
const LONG_WORD_WIDTH_EM = 6.5;
const COMPACT_BOARD_HEIGHT_DP = 420;

/** Positions one card. A board with a long headword gives its word column part of the gutter. */
export function getCardLayout(
  board: ConnectBoard,
  { width, height }: Size,
  column: ConnectColumn,
  word: Word,
): CardLayout {
  const hasLongWord = board.words.some(
    ({ headword }) => estimateSerifWidthEm(headword) > LONG_WORD_WIDTH_EM,
  );
  const widthClass = hasLongWord ? 'longWords' : 'normal';
  const gutterLeft = Math.round(width * WORD_WIDTH_FRACTIONS[widthClass]);
  const gutterRight = gutterLeft + Math.round(width * GUTTER_WIDTH_FRACTIONS[widthClass]);
  const { words, left, right, portX } =
    column === 'word'
      ? { words: board.words, left: 0, right: gutterLeft, portX: gutterLeft }
      : { words: board.meaningWords, left: gutterRight, right: width, portX: gutterRight };
  const columnFrame = { left, top: 0, width: right - left, height };
  const gap = height < COMPACT_BOARD_HEIGHT_DP ? SPACING.xs : SPACING.md;
  const frame = getRowFrame(columnFrame, words.indexOf(word), words.length, gap);
  return { word, column, frame, port: { x: portX, y: getFrameCenter(frame).y } };
}

/** Returns the SVG path of an S-shaped curve that is horizontal at both ends. */
export function createCurvePath(from: Point, to: Point): string {
  'worklet';
  const middleX = (from.x + to.x) / 2;
  return `M${from.x} ${from.y}C${middleX} ${from.y} ${middleX} ${to.y} ${to.x} ${to.y}`;
}
