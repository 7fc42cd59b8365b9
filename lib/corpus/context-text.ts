/** A run of chapter text. `wordId` is set when the run links to a word. */
export interface TextSegment {
  text: string;
  wordId?: string;
}

const LINK_SEPARATOR = /(\[\[[^\]]+\]\])/;
const LINK_PATTERN = /^\[\[([^|]+)\|(.+)\]\]$/;

function parseSegment(markup: string): TextSegment {
  const [, wordId, text] = LINK_PATTERN.exec(markup) ?? [];
  return text === undefined ? { text: markup } : { text, wordId };
}

/** Splits a chapter's `contextText` into paragraphs of plain and linked segments. */
export function parseContextText(contextText: string): TextSegment[][] {
  return contextText
    .split('\n\n')
    .map((paragraph) => paragraph.split(LINK_SEPARATOR).filter(Boolean).map(parseSegment));
}
