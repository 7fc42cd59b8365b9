// Combining and private-use characters are part of a word in manuscript transcriptions.
const TOKEN = /[\p{L}\p{N}\p{M}\p{Co}]+/gu;

/** Splits `text` at whitespace and punctuation, hyphens included. */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}

/** Counts whitespace-separated words. A dash or a verse separator is not a word. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((chunk) => splitTokens(chunk).length > 0).length;
}

/** Reports whether the tokens of `phrase` occur in `text` whole and consecutively. */
export function containsPhrase(text: string, phrase: string): boolean {
  return ` ${splitTokens(text).join(' ')} `.includes(` ${splitTokens(phrase).join(' ')} `);
}
