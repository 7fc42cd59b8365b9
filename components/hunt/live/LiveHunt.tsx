import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EdgeOnlyBackGesture } from '@/components/navigation/EdgeOnlyBackGesture';
import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { PALETTES } from '@/constants/palette';
import { useHeadingTracker } from '@/hooks/hunt/useHeadingTracker';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useWakeLock } from '@/hooks/useWakeLock';

import { CameraGate } from './CameraGate';
import { CameraOverlay } from './CameraOverlay';
import { FoundWordSheet } from './FoundWordSheet';

/** The running hunt. The camera and the sensors run only while it is focused in the foreground. */
export function LiveHunt(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  // Created above the camera, so that the heading survives a pause and a camera failure.
  const tracker = useHeadingTracker();
  const revealedCard = useHunt((state) => state.revealedCard);
  const isInProgress = useHunt((state) => state.isStarted && state.hunt.status === 'active');
  const endHunt = useHunt((state) => state.endHunt);
  useWakeLock();

  return (
    <View style={styles.screen}>
      <EdgeOnlyBackGesture />
      {isFocused && isAppActive && (
        <CameraGate>
          <CameraOverlay tracker={tracker} />
        </CameraGate>
      )}
      {revealedCard && <FoundWordSheet wordId={revealedCard.wordId} />}
      {isInProgress && (
        <LeaveGuard
          title={t('hunt.leave.title')}
          message={t('hunt.leave.message')}
          leaveLabel={t('hunt.leave.confirm')}
          keepsScreenOpen
          onLeave={endHunt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: PALETTES.dark.surface },
});
