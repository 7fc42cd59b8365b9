import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openWordSet } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Grid, GridCell } from '@/components/ui/Grid';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StateView } from '@/components/ui/StateView';
import { useProgress } from '@/hooks/useProgress';

import { CreateWordSetDialog } from './CreateWordSetDialog';
import { NewWordSetCard } from './NewWordSetCard';
import { WordSetCard } from './WordSetCard';

interface ListViewProps {
  onCreate: () => void;
}

const MIN_CARD_WIDTH_DP = 288;
const MAX_COLUMN_COUNT = 3;

function EmptyListView({ onCreate }: ListViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenTitle title={t('sets.title')} hasBackButton />}
      footer={<Button label={t('sets.create')} icon={Plus} onPress={onCreate} />}
    >
      <StateView
        pictogram="quill-ink"
        title={t('sets.emptyList.title')}
        message={t('sets.emptyList.message')}
      />
    </Screen>
  );
}

function CardGridView({ onCreate }: ListViewProps): ReactElement {
  const { t } = useTranslation();
  const wordSets = useProgress((progress) => progress.wordSets);
  const cellCount = wordSets.length + 1;
  return (
    <Screen
      header={
        <ScreenTitle title={t('sets.title')} hasBackButton>
          <IconButton
            icon={Plus}
            label={t('sets.create')}
            color="primary"
            hasSurface
            onPress={onCreate}
          />
        </ScreenTitle>
      }
    >
      <Grid
        minColumnWidth={MIN_CARD_WIDTH_DP}
        maxColumnCount={Math.min(cellCount, MAX_COLUMN_COUNT)}
      >
        {(columnCount) => (
          <>
            {wordSets.map((wordSet) => (
              <GridCell key={wordSet.id} columnCount={columnCount}>
                <WordSetCard wordSet={wordSet} />
              </GridCell>
            ))}
            <GridCell columnCount={columnCount}>
              <NewWordSetCard onPress={onCreate} />
            </GridCell>
          </>
        )}
      </Grid>
    </Screen>
  );
}

export function WordSetListScreen(): ReactElement {
  const hasWordSets = useProgress((progress) => progress.wordSets.length > 0);
  const [isCreating, setIsCreating] = useState(false);
  const openDialog = (): void => setIsCreating(true);
  return (
    <>
      {hasWordSets ? (
        <CardGridView onCreate={openDialog} />
      ) : (
        <EmptyListView onCreate={openDialog} />
      )}
      {isCreating && (
        <CreateWordSetDialog onClose={() => setIsCreating(false)} onCreated={openWordSet} />
      )}
    </>
  );
}
