import type { Page } from '@playwright/test';

import { createTranslator } from '@/i18n/create-translator';

import type { TourVariant } from './variants';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Creates locators and actions that find elements by translation key, in `language`. */
export function createAppDriver(
  page: Page,
  { language, fontScale }: Pick<TourVariant, 'language' | 'fontScale'>,
) {
  const { t } = createTranslator(language);
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  /** Returns the first button whose accessible name contains `text`. */
  const getButtonWithText = (text: string) => page.getByRole('button', { name: text }).first();

  return {
    page,
    language,
    t,
    getButton,
    getButtonWithText,
    getText: (key: string, values?: object) =>
      page.getByText(t(key, values), { exact: true }).filter({ visible: true }).last(),
    getHeading: (text: string) => page.getByRole('heading', { name: text }).first(),
    /** Loads `path` with a fixed random seed and the preview's query `parameters`. */
    async openApp(path: string, parameters: Record<string, string> = {}) {
      const query = new URLSearchParams({ seed: '1', fontScale: String(fontScale), ...parameters });
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
    },
    tapButton: (key: string, values?: object) => getButton(key, values).tap(),
    /** Taps a row or card, whose accessible name has more text than its title. */
    tapRow: (titleKey: string) => getButtonWithText(t(titleKey)).tap(),
    tapTab: (tabName: string) => page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).tap(),
    fillTextField: (text: string) => page.getByRole('textbox').fill(text),
  };
}
