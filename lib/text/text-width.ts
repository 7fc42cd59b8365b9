/** Upper bounds of the widths of a font's lower-case characters. */
interface FontWidths {
  widthClasses: { characters: string; widthEm: number }[];
  defaultWidthEm: number;
}

const NOTO_SERIF_BOLD_WIDTHS: FontWidths = {
  widthClasses: [
    { characters: '\u0301', widthEm: 0 },
    { characters: 'абвгезосутьэёіѳѵ', widthEm: 0.62 },
    { characters: 'жмфшщыю', widthEm: 1.02 },
  ],
  defaultWidthEm: 0.74,
};

const FIRA_SANS_WIDTHS: FontWidths = {
  widthClasses: [
    { characters: ',:’ijl', widthEm: 0.3 },
    { characters: '-frt', widthEm: 0.41 },
    { characters: 'гзкстухьэcgksvxyz', widthEm: 0.52 },
    { characters: 'жмыw', widthEm: 0.74 },
    { characters: 'фшщюm', widthEm: 0.86 },
  ],
  defaultWidthEm: 0.6,
};
const FIRA_SANS_CAPITAL_EXTRA_EM = 0.2;

function sumCharacterWidths(text: string, { widthClasses, defaultWidthEm }: FontWidths): number {
  return [...text].reduce((totalEm, character) => {
    const widthClass = widthClasses.find(({ characters }) => characters.includes(character));
    return totalEm + (widthClass?.widthEm ?? defaultWidthEm);
  }, 0);
}

/** Returns an upper bound, in em, of the width of a lower-case Russian `word` in Noto Serif Bold. */
export function estimateSerifWidthEm(word: string): number {
  return sumCharacterWidths(word, NOTO_SERIF_BOLD_WIDTHS);
}

/** Returns an upper bound, in em, of the width of a Russian or English `word` in Fira Sans. */
export function estimateSansWidthEm(word: string): number {
  const capitalCount = [...word].filter((letter) => letter !== letter.toLowerCase()).length;
  const lowerCaseWidthEm = sumCharacterWidths(word.toLowerCase(), FIRA_SANS_WIDTHS);
  return lowerCaseWidthEm + capitalCount * FIRA_SANS_CAPITAL_EXTRA_EM;
}
