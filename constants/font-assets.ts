import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import { NotoSerif_700Bold } from '@expo-google-fonts/noto-serif/700Bold';
import { Ponomar_400Regular } from '@expo-google-fonts/ponomar/400Regular';

/** Bundled font files, keyed by the names in `FONT_FAMILIES`. */
export const FONT_ASSETS = {
  FiraSans_400Regular,
  FiraSans_600SemiBold,
  NotoSerif_400Regular,
  NotoSerif_700Bold,
  Ponomar_400Regular,
};
