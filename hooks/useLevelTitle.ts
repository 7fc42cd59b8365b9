import { useTranslation } from 'react-i18next';

/** Returns the period title of `level`. Levels beyond the list keep the last title. */
export function useLevelTitle(level: number): string {
  const titles = useTranslation().t('common.levelTitles', { returnObjects: true });
  return titles[Math.min(level, titles.length) - 1] ?? '';
}
