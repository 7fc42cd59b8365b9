import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WordRequirement } from '@/components/game-launcher/WordRequirement';
import { ActionPanel } from '@/components/ui/ActionPanel';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useFilterLabels } from '@/hooks/hub/useFilterLabels';
import { usePoolContext } from '@/hooks/usePoolContext';
import type { GameType } from '@/lib/corpus/types';
import { findSmallestWidening } from '@/lib/games/filter-widening';
import type { WordFilter } from '@/lib/games/word-filter';

interface WideningSheetProps {
  gameType: GameType;
  filter: WordFilter;
  onAccept: (widenedFilter: WordFilter) => void;
  onClose: () => void;
}

/** Explains that `filter` leaves too few words for `gameType`, and offers the smallest widening. */
export function WideningSheet({
  gameType,
  filter,
  onAccept,
  onClose,
}: WideningSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useFilterLabels(filter);
  const widening = findSmallestWidening(gameType, filter, usePoolContext());
  const removedLabels = widening.removedKeys.map((key) =>
    t('common.quoted', { text: labels[key] }),
  );
  return (
    <Sheet
      title={t('games.notEnoughWords.title')}
      onClose={onClose}
      footer={<Button label={t('hub.widening.action')} onPress={() => onAccept(widening.filter)} />}
    >
      <WordRequirement gameType={gameType} filter={filter} />
      <ActionPanel
        pictogram="scroll-unfurled"
        title={t('hub.widening.title', {
          count: removedLabels.length,
          filters: removedLabels.join(', '),
        })}
        message={t('hub.widening.result', {
          words: t('common.wordCount', { count: widening.wordCount }),
        })}
      />
    </Sheet>
  );
}
