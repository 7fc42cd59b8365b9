import { useTranslation } from 'react-i18next';

import { getFirstLetter, type MuseumEntry } from '@/lib/museum/entries';

/** Returns the screen-reader label of an entry. A hidden one discloses only its first letter. */
export function useEntryLabel({ word, status, isFavourite }: MuseumEntry): string {
  const { t } = useTranslation();
  if (status === 'hidden') {
    return t('museum.status.hidden', { letter: getFirstLetter(word) });
  }
  const label = `${word.headword}, ${t(`museum.status.${status}`)}`;
  return isFavourite ? `${label}, ${t('museum.status.favourite')}` : label;
}
