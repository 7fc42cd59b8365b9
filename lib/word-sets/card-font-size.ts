import { estimateWordWidthEm } from '@/lib/text/text-width';

export const CARD_LINE_HEIGHT_EM = 1.35;

const SPACE_WIDTH_EM = 0.3;
/** Allowance for a capital, which `estimateWordWidthEm` does not measure. */
const CAPITAL_EXTRA_WIDTH_EM = 0.25;
const MIN_FONT_SIZE = 12;

function countLines(wordWidthsEm: readonly number[], lineWidthEm: number): number {
  let lineCount = 0;
  let remainingEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > remainingEm) {
      lineCount += 1;
      remainingEm = lineWidthEm;
    }
    remainingEm -= wordWidthEm + SPACE_WIDTH_EM;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `box` when it wraps only at spaces. */
export function fitFontSize(
  text: string,
  box: { width: number; height: number },
  maxFontSize: number,
): number {
  const wordWidthsEm = text
    .split(' ')
    .map((word) => estimateWordWidthEm(word.toLowerCase()) + CAPITAL_EXTRA_WIDTH_EM);
  const getHeight = (fontSize: number): number =>
    countLines(wordWidthsEm, box.width / fontSize) * fontSize * CARD_LINE_HEIGHT_EM;

  let fontSize = Math.floor(Math.min(maxFontSize, box.width / Math.max(...wordWidthsEm)));
  while (fontSize > MIN_FONT_SIZE && getHeight(fontSize) > box.height) {
    fontSize -= 1;
  }
  return fontSize;
}
