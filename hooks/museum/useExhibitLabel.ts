import { useTranslation } from 'react-i18next';

import { type Exhibit, getFirstLetter } from '@/lib/museum/exhibits';

/** Returns the screen-reader label of an exhibit. A hidden one discloses only its first letter. */
export function useExhibitLabel({ word, status, isFavourite }: Exhibit): string {
  const { t } = useTranslation();
  if (status === 'hidden') {
    return t('museum.status.hidden', { letter: getFirstLetter(word) });
  }
  const label = `${word.headword}, ${t(`museum.status.${status}`)}`;
  return isFavourite ? `${label}, ${t('museum.status.favourite')}` : label;
}
