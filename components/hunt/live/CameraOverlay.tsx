import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackerResult } from '@/hooks/hunt/useHeadingTracker';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useSensorTracking, type TrackingMode } from '@/hooks/hunt/useSensorTracking';
import { useSharedPose } from '@/hooks/hunt/useSharedPose';
import { useSpokenDirections } from '@/hooks/hunt/useSpokenDirections';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { Hud } from './Hud';
import { HudLabel } from './HudLabel';
import { Radar } from './Radar';
import { Scene } from './Scene';
import { TurnButton } from './TurnButton';

interface CameraOverlayProps {
  tracker: TrackerResult;
}

function SpokenHint(): ReactElement | null {
  const directions = useSpokenDirections();
  return directions ? <HudLabel text={directions} /> : null;
}

function VisualHint({ mode }: { mode: TrackingMode }): ReactElement | null {
  const { t } = useTranslation();
  const isLocked = useHunt((state) => state.lockedWordId !== null);
  const isRevealing = useHunt((state) => state.revealedCard !== null);
  return isRevealing ? null : <HudLabel text={t(`hunt.hints.${isLocked ? 'locked' : mode}`)} />;
}

/** Everything over the camera image. It starts the hunt, and the sensors run while it is mounted. */
export function CameraOverlay({ tracker }: CameraOverlayProps): ReactElement {
  const { t } = useTranslation();
  const pose = useSharedPose();
  const mode = useSensorTracking(tracker);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const hasTurnButtons = isScreenReaderEnabled || mode === 'manual';
  const startHunt = useHunt((state) => state.startHunt);

  useEffect(() => {
    void startHunt();
  }, [startHunt]);

  if (mode === 'starting') {
    return <Hud hint={<HudLabel text={t('hunt.hints.starting')} />} />;
  }
  return (
    <>
      <Scene pose={pose} isDraggable={mode === 'manual'} />
      <Hud hint={isScreenReaderEnabled ? <SpokenHint /> : <VisualHint mode={mode} />}>
        {hasTurnButtons && <TurnButton side="left" />}
        <Radar pose={pose} />
        {hasTurnButtons && <TurnButton side="right" />}
      </Hud>
    </>
  );
}
