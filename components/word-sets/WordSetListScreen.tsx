import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openWordSet } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Grid, GridCell } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StateView } from '@/components/ui/StateView';
import { useProgress } from '@/hooks/useProgress';

import { CreateWordSetDialog } from './CreateWordSetDialog';
import { WordSetCard } from './WordSetCard';

const MIN_CARD_WIDTH_DP = 288;

export function WordSetListScreen(): ReactElement {
  const { t } = useTranslation();
  const wordSets = useProgress((progress) => progress.wordSets);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen
      header={<ScreenTitle title={t('sets.title')} hasBackButton />}
      footer={<Button label={t('sets.create')} icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      {wordSets.length === 0 ? (
        <StateView
          pictogram="quill-ink"
          title={t('sets.emptyList.title')}
          message={t('sets.emptyList.message')}
        />
      ) : (
        <Grid minColumnWidth={MIN_CARD_WIDTH_DP} maxColumnCount={3}>
          {(columnCount) =>
            wordSets.map((wordSet) => (
              <GridCell key={wordSet.id} columnCount={columnCount}>
                <WordSetCard wordSet={wordSet} />
              </GridCell>
            ))
          }
        </Grid>
      )}
      {isCreating && (
        <CreateWordSetDialog onClose={() => setIsCreating(false)} onCreated={openWordSet} />
      )}
    </Screen>
  );
}
