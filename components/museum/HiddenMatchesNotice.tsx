import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/hooks/useSetting';

import { MuseumNotice } from './MuseumNotice';

interface HiddenMatchesNoticeProps {
  count: number;
}

/** Follows the visible search results when `count` hidden words match as well. */
export function HiddenMatchesNotice({ count }: HiddenMatchesNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [, saveDictionaryMode] = useSetting('isDictionaryMode');
  return (
    <MuseumNotice
      pictogram="padlock"
      title={t('museum.moreMatches.title', { count })}
      message={t('museum.moreMatches.message')}
      actionLabel={t('museum.moreMatches.action')}
      onAction={() => saveDictionaryMode(true)}
    />
  );
}
