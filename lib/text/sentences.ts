const FIRST_SENTENCE = /^.*?[.!?…][»”]?(?=\s+[«“]?[A-ZА-ЯЁ])/;

/** Returns the first sentence of `text`, which must not contain abbreviations or initials. */
export function getFirstSentence(text: string): string {
  return FIRST_SENTENCE.exec(text)?.[0] ?? text;
}
