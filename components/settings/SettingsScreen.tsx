import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Info from 'lucide-react-native/icons/info';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnPair, STACKED_WIDTH_DP } from '@/components/ui/ColumnPair';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { useWindowClass } from '@/hooks/useWindowClass';

import { LanguageRow } from './LanguageRow';
import { ResetRow } from './ResetRow';
import { ThemePicker } from './ThemePicker';

function SettingSwitches(): ReactElement {
  const { t } = useTranslation();
  const [isSoundEnabled, saveSoundEnabled] = useSetting('isSoundEnabled');
  const [isHapticsEnabled, saveHapticsEnabled] = useSetting('isHapticsEnabled');
  const [isDictionaryMode, saveDictionaryMode] = useSetting('isDictionaryMode');
  return (
    <RowGroup>
      <SwitchRow
        title={t('settings.sound.title')}
        subtitle={t('settings.sound.hint')}
        leading={<IconDisc icon={Volume2} tone="primary" />}
        isOn={isSoundEnabled}
        onChange={saveSoundEnabled}
      />
      <SwitchRow
        title={t('settings.haptics.title')}
        subtitle={t('settings.haptics.hint')}
        leading={<IconDisc icon={Vibrate} tone="primary" />}
        isOn={isHapticsEnabled}
        onChange={saveHapticsEnabled}
      />
      <SwitchRow
        title={t('settings.dictionaryMode.title')}
        subtitle={t('settings.dictionaryMode.hint')}
        leading={<IconDisc icon={BookOpenText} tone="reward" />}
        isOn={isDictionaryMode}
        onChange={saveDictionaryMode}
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowClass();
  return (
    <Screen
      header={<ScreenTitle title={t('settings.title')} hasBackButton />}
      maxWidth={isLandscape ? undefined : STACKED_WIDTH_DP}
    >
      <ColumnPair
        first={
          <RowGroup>
            <ThemePicker />
            <LanguageRow />
          </RowGroup>
        }
        second={<SettingSwitches />}
      />
      <ColumnPair
        first={
          <RowGroup>
            <ListRow
              title={t('about.title')}
              subtitle={t('settings.aboutHint')}
              leading={<IconDisc icon={Info} tone="secondary" />}
              onPress={() => router.navigate('/about')}
            />
          </RowGroup>
        }
        second={
          <RowGroup>
            <ResetRow />
          </RowGroup>
        }
      />
    </Screen>
  );
}
