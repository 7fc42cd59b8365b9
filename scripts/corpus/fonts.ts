import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

function openFont(modulePath: string): Font {
  return create(readFileSync(require.resolve(modulePath))) as Font;
}

const FONTS_BY_FAMILY = {
  'Noto Serif': [
    openFont('@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf'),
    openFont('@expo-google-fonts/noto-serif/700Bold/NotoSerif_700Bold.ttf'),
  ],
  'Fira Sans': [
    openFont('@expo-google-fonts/fira-sans/400Regular/FiraSans_400Regular.ttf'),
    openFont('@expo-google-fonts/fira-sans/600SemiBold/FiraSans_600SemiBold.ttf'),
  ],
  Ponomar: [openFont('@expo-google-fonts/ponomar/400Regular/Ponomar_400Regular.ttf')],
};

export type FontFamily = keyof typeof FONTS_BY_FAMILY;

/** Returns the characters of `text` for which a bundled weight of `family` has no glyph. */
export function findMissingCharacters(text: string, family: FontFamily): string[] {
  return [...new Set(text.replaceAll('\n', ''))].filter((character) =>
    FONTS_BY_FAMILY[family].some(
      (font) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    ),
  );
}
