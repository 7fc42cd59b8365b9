import type { Size } from '@/lib/geometry';

export const MEANING_LINE_HEIGHT_EM = 1.2;

/** Upper bounds of the widths of lower-case characters in Fira Sans Regular. */
const WIDTH_CLASSES = [
  { characters: ' ,:’ijl', widthEm: 0.3 },
  { characters: '-frt', widthEm: 0.41 },
  { characters: 'гзкстухьэcgksvxyz', widthEm: 0.52 },
  { characters: 'жмыw', widthEm: 0.74 },
  { characters: 'фшщюm', widthEm: 0.86 },
];
const DEFAULT_WIDTH_EM = 0.6;
const CAPITAL_EXTRA_WIDTH_EM = 0.2;

function estimateWidthEm(text: string): number {
  return [...text].reduce((totalEm, character) => {
    const lowerCase = character.toLowerCase();
    const widthClass = WIDTH_CLASSES.find(({ characters }) => characters.includes(lowerCase));
    const extraEm = character === lowerCase ? 0 : CAPITAL_EXTRA_WIDTH_EM;
    return totalEm + (widthClass?.widthEm ?? DEFAULT_WIDTH_EM) + extraEm;
  }, 0);
}

/** Returns the width, in em, of the longest part of `meaning` that has no space to wrap at. */
export function estimateMinWidthEm(meaning: string): number {
  return Math.max(...meaning.split(' ').map(estimateWidthEm));
}

function countLines(meaning: string, maxWidthEm: number): number {
  const [firstToken = '', ...tokens] = meaning.split(' ');
  let line = firstToken;
  let lineCount = 1;
  for (const token of tokens) {
    line = `${line} ${token}`;
    if (estimateWidthEm(line) > maxWidthEm) {
      line = token;
      lineCount += 1;
    }
  }
  return lineCount;
}

/** Returns the largest font size up to `maxFontSize` at which `meaning` wraps to fit in `box`. */
export function fitMeaningFontSize(meaning: string, box: Size, maxFontSize: number): number {
  const getHeight = (fontSize: number): number =>
    countLines(meaning, box.width / fontSize) * fontSize * MEANING_LINE_HEIGHT_EM;

  let fontSize = Math.floor(Math.min(maxFontSize, box.width / estimateMinWidthEm(meaning)));
  while (fontSize > 1 && getHeight(fontSize) > box.height) {
    fontSize -= 1;
  }
  return fontSize;
}
