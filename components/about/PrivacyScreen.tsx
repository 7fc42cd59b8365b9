import Camera from 'lucide-react-native/icons/camera';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColumnPair, STACKED_WIDTH_DP } from '@/components/ui/ColumnPair';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StateView } from '@/components/ui/StateView';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';

const TOPICS = [
  { id: 'network', icon: WifiOff },
  { id: 'tracking', icon: EyeOff },
  { id: 'camera', icon: Camera },
  { id: 'storage', icon: Smartphone },
  { id: 'deletion', icon: Eraser },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowClass();
  return (
    <Screen
      header={<ScreenTitle title={t('about.privacy.title')} hasBackButton />}
      maxWidth={isLandscape ? undefined : STACKED_WIDTH_DP}
    >
      <ColumnPair
        first={
          <View>
            <StateView
              pictogram="padlock"
              title={t('about.privacy.headline')}
              message={t('about.privacy.summary')}
            />
          </View>
        }
        second={
          <Card style={styles.topics}>
            {TOPICS.map(({ id, icon }) => (
              <InfoRow
                key={id}
                icon={icon}
                tone="primary"
                title={t(`about.privacy.${id}.title`)}
                text={t(`about.privacy.${id}.text`)}
              />
            ))}
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topics: { gap: SPACING.lg } });
