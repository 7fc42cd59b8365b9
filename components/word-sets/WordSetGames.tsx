import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GameArtwork } from '@/components/game-launcher/artwork/GameArtwork';
import { useGameLauncher } from '@/components/game-launcher/useGameLauncher';
import { WordRequirement } from '@/components/game-launcher/WordRequirement';
import { openWordPicker } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Grid, GridCell } from '@/components/ui/Grid';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import { GAME_TYPES } from '@/lib/corpus/types';

interface WordSetGamesProps {
  wordSetId: string;
}

const MIN_PHONE_TILE_WIDTH_DP = 96;
const MIN_TABLET_TILE_WIDTH_DP = 150;

/** The last tile spans the remaining columns of its row. */
function getColumnSpan(tileIndex: number, columnCount: number): number {
  return tileIndex === GAME_TYPES.length - 1 ? columnCount - (tileIndex % columnCount) : 1;
}

/** Starts any game on a set. If the set is too small for the game, offers to add words. */
export function WordSetGames({ wordSetId }: WordSetGamesProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const { launchGame, blockedGameType, clearBlockedGame } = useGameLauncher();
  const filter = { wordSetId };

  function addWords(): void {
    clearBlockedGame();
    openWordPicker(wordSetId);
  }

  return (
    <Section title={t('sets.play')} hasTopMargin={false}>
      <Grid
        minColumnWidth={isTablet ? MIN_TABLET_TILE_WIDTH_DP : MIN_PHONE_TILE_WIDTH_DP}
        maxColumnCount={4}
      >
        {(columnCount) =>
          GAME_TYPES.map((gameType, index) => (
            <GridCell
              key={gameType}
              columnCount={columnCount}
              columnSpan={getColumnSpan(index, columnCount)}
            >
              <TouchableCard
                aria-label={t(`games.names.${gameType}`)}
                onPress={() => launchGame(gameType, filter)}
                style={styles.tile}
              >
                <GameArtwork
                  name={gameType}
                  style={isTablet ? styles.tabletArtwork : styles.phoneArtwork}
                />
                <AppText
                  variant={isTablet ? 'bodyBold' : 'captionBold'}
                  isCentered
                  style={styles.name}
                >
                  {t(`games.names.${gameType}`)}
                </AppText>
              </TouchableCard>
            </GridCell>
          ))
        }
      </Grid>
      {blockedGameType && (
        <Sheet
          title={t('sets.notEnoughWords.title')}
          onClose={clearBlockedGame}
          footer={<Button label={t('sets.notEnoughWords.action')} onPress={addWords} />}
        >
          <WordRequirement gameType={blockedGameType} filter={filter} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
  phoneArtwork: { height: 58 },
  tabletArtwork: { height: 100 },
  name: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
