import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGameLauncher } from '@/components/game-launcher/useGameLauncher';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SPACING } from '@/constants/dimensions';
import { useWordFilter } from '@/hooks/hub/useWordFilter';
import { useProgress } from '@/hooks/useProgress';

import { FilterChips } from './filters/FilterChips';
import { FilterSummary } from './filters/FilterSummary';
import { HubCardGrid } from './HubCardGrid';
import { ReviewCard } from './ReviewCard';
import { WideningSheet } from './WideningSheet';

function HubContent(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useWordFilter();
  const { launchGame, blockedGameType, clearBlockedGame } = useGameLauncher();
  return (
    <Screen
      header={
        <ScreenTitle title={t('common.tabs.games')}>
          <FilterSummary filter={filter} onChange={setFilter} />
        </ScreenTitle>
      }
      contentStyle={styles.content}
    >
      <ReviewCard onStartQuiz={() => launchGame('quiz', filter)} />
      <FilterChips filter={filter} onChange={setFilter} />
      <HubCardGrid filter={filter} onSelectGame={(gameType) => launchGame(gameType, filter)} />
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

export function HubScreen(): ReactElement {
  // A reset renews `createdAt`, so the key discards the previous profile's filter.
  const createdAt = useProgress((progress) => progress.profile.createdAt);
  return <HubContent key={createdAt} />;
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
