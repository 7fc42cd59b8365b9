import type { Size } from '@/lib/geometry';

import { estimateSansWidthEm, estimateSerifWidthEm } from './text-width';

interface TextMetrics {
  estimateWidthEm: (word: string) => number;
  lineHeightEm: number;
  minFontSize: number;
}

export const MEANING_LINE_HEIGHT_EM = 1.2;
export const FLIP_CARD_LINE_HEIGHT_EM = 1.35;

const SPACE_WIDTH_EM = 0.3;
/** Allowance for a capital, which `estimateSerifWidthEm` does not measure. */
const SERIF_CAPITAL_EXTRA_EM = 0.25;

const MEANING_METRICS: TextMetrics = {
  estimateWidthEm: estimateSansWidthEm,
  lineHeightEm: MEANING_LINE_HEIGHT_EM,
  minFontSize: 1,
};

const FLIP_CARD_METRICS: TextMetrics = {
  estimateWidthEm: (word) => estimateSerifWidthEm(word.toLowerCase()) + SERIF_CAPITAL_EXTRA_EM,
  lineHeightEm: FLIP_CARD_LINE_HEIGHT_EM,
  minFontSize: 12,
};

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

/** Returns the largest font size up to `maxFontSize` at which `text`, wrapped at spaces, fits `box`. */
function fitFontSize(text: string, box: Size, maxFontSize: number, metrics: TextMetrics): number {
  const wordWidthsEm = text.split(' ').map(metrics.estimateWidthEm);
  const getHeight = (fontSize: number): number =>
    countLines(wordWidthsEm, box.width / fontSize) * fontSize * metrics.lineHeightEm;

  let fontSize = Math.floor(Math.min(maxFontSize, box.width / Math.max(...wordWidthsEm)));
  while (fontSize > metrics.minFontSize && getHeight(fontSize) > box.height) {
    fontSize -= 1;
  }
  return fontSize;
}

/** Fits the sans-serif `meaning` on a game card. */
export function fitMeaningFontSize(meaning: string, box: Size, maxFontSize: number): number {
  return fitFontSize(meaning, box, maxFontSize, MEANING_METRICS);
}

/** Fits the serif `text` on a word set's flip card. */
export function fitFlipCardFontSize(text: string, box: Size, maxFontSize: number): number {
  return fitFontSize(text, box, maxFontSize, FLIP_CARD_METRICS);
}
