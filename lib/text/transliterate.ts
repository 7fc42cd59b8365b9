// prettier-ignore
const LATIN_LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'zh', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'kh', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'yu', я: 'ya',
  ѣ: 'e', і: 'i', ѳ: 'f', ѵ: 'i',
};

/** Writes a lower-case Russian `word` in plain Latin letters, without diacritics. */
export function transliterateWord(word: string): string {
  return [...word.replace(/[ъь]е/g, 'ye')]
    .map((letter) => LATIN_LETTERS[letter] ?? letter)
    .join('');
}
