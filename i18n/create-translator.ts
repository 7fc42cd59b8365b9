// Hermes has no Intl.PluralRules, which i18next needs for the Russian plural forms.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/corpus/types';

import { en } from './locales/en';
import { ru } from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates an i18next instance that is ready to translate into `language` when it returns. */
export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
