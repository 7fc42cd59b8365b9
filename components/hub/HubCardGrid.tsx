import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openWordSetList } from '@/components/navigation/routes';
import { Grid, GridCell } from '@/components/ui/Grid';
import { useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import { GAME_TYPES, type GameType } from '@/lib/corpus/types';
import type { WordFilter } from '@/lib/games/word-filter';
import { isEraFilterIgnored } from '@/lib/games/word-pool';
import { getGameStats } from '@/lib/progress/statistics';

import { HubCard } from './HubCard';

interface HubCardGridProps {
  filter: WordFilter;
  onSelectGame: (gameType: GameType) => void;
}

interface GameCellProps extends HubCardGridProps {
  gameType: GameType;
  columnCount: number;
}

const MAX_COLUMN_COUNT = 4;
const MIN_PHONE_CARD_WIDTH_DP = 136;
const MIN_TABLET_CARD_WIDTH_DP = 208;

function GameCell({ gameType, columnCount, filter, onSelectGame }: GameCellProps): ReactElement {
  const { t } = useTranslation();
  const gameStats = useProgress((progress) => progress.gameStats);
  const { bestScore, playCount } = getGameStats(gameStats, gameType);
  const hasIgnoredFilter = isEraFilterIgnored(gameType) && (filter.eraId || filter.chapterId);
  // The seventh card spans two columns where it would otherwise leave a gap in the grid.
  const isWide = gameType === GAME_TYPES.at(-1) && (columnCount === 2 || columnCount === 3);
  return (
    <GridCell columnCount={columnCount} columnSpan={isWide ? 2 : 1}>
      <HubCard
        name={gameType}
        title={t(`games.names.${gameType}`)}
        subtitle={
          playCount > 0 ? t('hub.stats', { bestScore, count: playCount }) : t('hub.notPlayed')
        }
        note={hasIgnoredFilter ? t('hub.timelineNote') : undefined}
        isHorizontal={isWide && columnCount === 2}
        onPress={() => onSelectGame(gameType)}
      />
    </GridCell>
  );
}

function WordSetsCell({ columnCount }: { columnCount: number }): ReactElement {
  const { t } = useTranslation();
  const count = useProgress((progress) => progress.wordSets.length);
  const isWide = columnCount === 2;
  return (
    <GridCell columnCount={columnCount} columnSpan={isWide ? 2 : 1}>
      <HubCard
        name="wordSets"
        title={t('sets.title')}
        subtitle={count > 0 ? t('hub.wordSetCount', { count }) : t('hub.noWordSets')}
        isHorizontal={isWide}
        onPress={openWordSetList}
      />
    </GridCell>
  );
}

/** The seven game cards and the entry to the word sets. */
export function HubCardGrid(props: HubCardGridProps): ReactElement {
  const { isTablet } = useWindowClass();
  return (
    <Grid
      minColumnWidth={isTablet ? MIN_TABLET_CARD_WIDTH_DP : MIN_PHONE_CARD_WIDTH_DP}
      maxColumnCount={MAX_COLUMN_COUNT}
    >
      {(columnCount) => (
        <>
          {GAME_TYPES.map((gameType) => (
            <GameCell key={gameType} gameType={gameType} columnCount={columnCount} {...props} />
          ))}
          <WordSetsCell columnCount={columnCount} />
        </>
      )}
    </Grid>
  );
}
