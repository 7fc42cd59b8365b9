import type { Example } from './types';

export interface CitationSegment {
  text: string;
  isWordForm: boolean;
}

// Cyrillic with its supplement and extension blocks, which hold the historical letters.
const CYRILLIC_WORD = /([\u0400-\u052f\ua640-\ua69f]+)/;

/** Splits an example's text so that each whole-word occurrence of `wordForm` is one segment. */
export function splitCitation({ text, wordForm }: Example): CitationSegment[] {
  const segments: CitationSegment[] = [];
  for (const token of text.split(CYRILLIC_WORD).filter(Boolean)) {
    const isWordForm = token.toLowerCase() === wordForm.toLowerCase();
    const previous = segments.at(-1);
    if (previous && !previous.isWordForm && !isWordForm) {
      previous.text += token;
    } else {
      segments.push({ text: token, isWordForm });
    }
  }
  return segments;
}
