import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetRow } from '@/components/settings/ResetRow';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

import { ActivityChart } from './ActivityChart';
import { GameAccuracyChart } from './GameAccuracyChart';
import { LevelPanel } from './LevelPanel';
import { StreakCard } from './StreakCard';
import { TotalTiles } from './TotalTiles';

function openSettings(): void {
  router.navigate('/settings');
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenTitle title={t('common.tabs.profile')}>
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            hasSurface
            onPress={openSettings}
          />
        </ScreenTitle>
      }
    >
      <ColumnPair
        first={<LevelPanel />}
        second={
          <>
            <TotalTiles />
            <StreakCard />
          </>
        }
      />
      <ActivityChart />
      <ColumnPair
        first={<GameAccuracyChart />}
        second={
          <RowGroup>
            <ThemePicker />
            <ListRow
              title={t('profile.allSettings')}
              leading={<IconDisc icon={Settings} tone="neutral" />}
              onPress={openSettings}
            />
            <ResetRow />
          </RowGroup>
        }
      />
    </Screen>
  );
}
