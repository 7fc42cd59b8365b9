import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useProgress } from '@/hooks/useProgress';
import { GAME_TYPES } from '@/lib/corpus/types';
import { getGameStats } from '@/lib/progress/statistics';

import { ChartCard } from './ChartCard';
import { GameAccuracyRow } from './GameAccuracyRow';

export function GameAccuracyChart(): ReactElement {
  const { t } = useTranslation();
  const gameStats = useProgress((progress) => progress.gameStats);
  return (
    <ChartCard title={t('profile.games.title')} style={styles.card}>
      {GAME_TYPES.map((gameType) => (
        <GameAccuracyRow key={gameType} stats={getGameStats(gameStats, gameType)} />
      ))}
      {gameStats.length === 0 && (
        <>
          <AppText variant="caption" color="textMuted">
            {t('profile.games.empty')}
          </AppText>
          <Button
            label={t('profile.games.chooseGame')}
            isCompact
            onPress={() => router.navigate('/games')}
          />
        </>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
