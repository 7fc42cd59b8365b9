import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useWordFilter } from '@/hooks/hub/useWordFilter';

import { FilterBar } from './filters/FilterBar';
import { HubCardGrid } from './HubCardGrid';
import { ReviewCard } from './ReviewCard';
import { useGameLauncher } from './useGameLauncher';
import { WideningSheet } from './WideningSheet';

export function HubScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useWordFilter();
  const { launchGame, blockedGameType, clearBlockedGame } = useGameLauncher();
  return (
    <Screen header={<ScreenTitle title={t('common.tabs.games')} />}>
      <ReviewCard onStartQuiz={() => launchGame('quiz', filter)} />
      <View>
        <FilterBar filter={filter} onChange={setFilter} />
        <HubCardGrid filter={filter} onSelectGame={(gameType) => launchGame(gameType, filter)} />
      </View>
      {blockedGameType && (
        <WideningSheet
          gameType={blockedGameType}
          filter={filter}
          onAccept={(widenedFilter) => {
            setFilter(widenedFilter);
            launchGame(blockedGameType, widenedFilter);
          }}
          onClose={clearBlockedGame}
        />
      )}
    </Screen>
  );
}
