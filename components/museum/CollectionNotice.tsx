import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';
import { useSetting } from '@/hooks/useSetting';
import type { MuseumEntry } from '@/lib/museum/entries';

import { MuseumNotice } from './MuseumNotice';

interface CollectionNoticeProps {
  /** Must not be empty. */
  entries: readonly MuseumEntry[];
}

/** Explains why all `entries` are readable (dictionary mode) or why none is (a new collection). */
export function CollectionNotice({ entries }: CollectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const returnToEraMap = useReturnToEraMap();
  const [isDictionaryMode, saveDictionaryMode] = useSetting('isDictionaryMode');
  if (isDictionaryMode) {
    return (
      <MuseumNotice
        pictogram="open-book"
        title={t('museum.dictionary.title')}
        message={t('museum.dictionary.status')}
        actionLabel={t('museum.dictionary.disable')}
        onAction={() => saveDictionaryMode(false)}
      />
    );
  }
  if (entries.every(({ status }) => status === 'hidden')) {
    return (
      <MuseumNotice
        pictogram="greek-temple"
        title={t('museum.introduction.title')}
        message={t('museum.introduction.message')}
        actionLabel={t('museum.introduction.action')}
        onAction={returnToEraMap}
      />
    );
  }
  return null;
}
