import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraDeniedScreen } from '@/components/hunt/camera/CameraDeniedScreen';
import { CameraFailedScreen } from '@/components/hunt/camera/CameraFailedScreen';
import { openHunt } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { useCameraAccess } from '@/hooks/hunt/useCameraAccess';
import { useWindowClass } from '@/hooks/useWindowClass';
import { HUNT_WORD_COUNTS, type HuntRequest } from '@/lib/hunt/hunt-request';

import { EraPicker } from './EraPicker';
import { HuntIntro } from './HuntIntro';
import { HuntNotices } from './HuntNotices';
import { WordCountPicker } from './WordCountPicker';

/** The hunt tab: the explanation, the options and the camera permission request. */
export function HuntStartScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useWindowClass();
  const access = useCameraAccess();
  const [request, setRequest] = useState<HuntRequest>({ wordCount: HUNT_WORD_COUNTS[0] });
  const header = <ScreenTitle title={t('hunt.title')} />;

  async function startHunt(): Promise<void> {
    if (access.status === 'granted' || (await access.requestPermission()) === 'granted') {
      openHunt(request);
    }
  }

  if (access.status === 'denied' || access.status === 'blocked') {
    return <CameraDeniedScreen header={header} access={access} />;
  }
  if (access.status === 'unavailable') {
    return <CameraFailedScreen header={header} onRetry={() => void access.checkPermission()} />;
  }

  const startButton = (
    <Button
      label={t(access.status === 'undetermined' ? 'hunt.start.allowAndBegin' : 'hunt.start.begin')}
      icon={Camera}
      onPress={() => void startHunt()}
    />
  );
  return (
    <Screen
      header={header}
      footer={isLandscape ? undefined : startButton}
      maxWidth={isLandscape ? undefined : MAX_READING_WIDTH_DP}
      contentStyle={isTablet && isLandscape && styles.centered}
    >
      <View style={[styles.section, isLandscape && styles.columns]}>
        <View style={isLandscape && (isTablet ? styles.wideColumn : styles.column)}>
          <HuntIntro eraId={request.eraId} />
        </View>
        <View style={[styles.section, isLandscape && styles.column, isTablet && styles.centered]}>
          <WordCountPicker
            wordCount={request.wordCount}
            onChange={(wordCount) => setRequest({ ...request, wordCount })}
          />
          <EraPicker
            eraId={request.eraId}
            onChange={(eraId) => setRequest({ ...request, eraId })}
          />
          <HuntNotices />
          {isLandscape && startButton}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  section: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
  wideColumn: { flex: 1.6 },
});
