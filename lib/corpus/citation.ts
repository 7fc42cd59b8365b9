import type { Example } from './types';

export interface CitationSegment {
  text: string;
  isWordForm: boolean;
}

// Cyrillic with its supplement and extension blocks, which hold the historical letters.
const LETTER = '[\\u0400-\\u052f\\ua640-\\ua69f]';

/** Splits an example's text so that each whole-word occurrence of `wordForm` is one segment. */
export function splitCitation({ text, wordForm }: Example): CitationSegment[] {
  return text
    .split(new RegExp(`(?<!${LETTER})(${wordForm})(?!${LETTER})`, 'i'))
    .filter(Boolean)
    .map((part) => ({ text: part, isWordForm: part.toLowerCase() === wordForm.toLowerCase() }));
}
