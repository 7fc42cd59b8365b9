import { useTranslation } from 'react-i18next';

import type { Language } from '@/lib/corpus/types';

/** Returns the interface language, which is the key into every `LocalizedText`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
