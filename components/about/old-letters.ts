/** The letters of the guide. `id` is the key of a letter's texts under `about.letters`. */
export const OLD_LETTERS = [
  { id: 'yat', glyph: 'ѣ', oldSpelling: 'рѣка', modernSpelling: 'река' },
  { id: 'decimalI', glyph: 'і', oldSpelling: 'исторія', modernSpelling: 'история' },
  { id: 'fita', glyph: 'ѳ', oldSpelling: 'Аѳины', modernSpelling: 'Афины' },
  { id: 'izhitsa', glyph: 'ѵ', oldSpelling: 'мѵро', modernSpelling: 'миро' },
  { id: 'yer', glyph: 'ъ', oldSpelling: 'домъ', modernSpelling: 'дом' },
] as const;

export type OldLetter = (typeof OLD_LETTERS)[number];
