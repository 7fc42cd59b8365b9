import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import type { MuseumState } from '@/hooks/museum/useMuseumState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';
import { useSetting } from '@/hooks/useSetting';
import type { MuseumFilter } from '@/lib/museum/entries';

interface MuseumEmptyStateProps {
  museum: MuseumState;
}

type EmptyReason = Exclude<MuseumFilter, 'all'> | 'hiddenMatches' | 'filteredMatches' | 'noMatches';

function getEmptyReason(museum: MuseumState): EmptyReason {
  if (!museum.isSearching && museum.filter !== 'all') {
    return museum.filter;
  }
  if (museum.hiddenMatchCount > 0) {
    return 'hiddenMatches';
  }
  return museum.matches.length > 0 ? 'filteredMatches' : 'noMatches';
}

/** Says why there are no entries to show, and offers the next step. */
export function MuseumEmptyState({ museum }: MuseumEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const returnToEraMap = useReturnToEraMap();
  const [, saveDictionaryMode] = useSetting('isDictionaryMode');
  const states: Record<EmptyReason, { pictogram: string; onAction: () => void }> = {
    collected: { pictogram: 'greek-temple', onAction: returnToEraMap },
    learned: { pictogram: 'laurels', onAction: () => router.navigate('/games') },
    favourite: { pictogram: 'crowned-heart', onAction: () => museum.changeFilter('all') },
    hiddenMatches: { pictogram: 'open-book', onAction: () => saveDictionaryMode(true) },
    filteredMatches: { pictogram: 'spyglass', onAction: () => museum.changeFilter('all') },
    noMatches: { pictogram: 'magnifying-glass', onAction: () => museum.changeQuery('') },
  };
  const reason = getEmptyReason(museum);
  const { pictogram, onAction } = states[reason];
  const title = t(`museum.empty.${reason}.title`, { count: museum.hiddenMatchCount });
  useAnnouncement(title);
  return (
    <StateView pictogram={pictogram} title={title} message={t(`museum.empty.${reason}.message`)}>
      <Button label={t(`museum.empty.${reason}.action`)} onPress={onAction} />
    </StateView>
  );
}
