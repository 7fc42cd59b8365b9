import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CameraDeniedScreen } from '@/components/hunt/camera/CameraDeniedScreen';
import { CameraFailedScreen } from '@/components/hunt/camera/CameraFailedScreen';
import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { PALETTES } from '@/constants/palette';
import { useCameraAccess } from '@/hooks/hunt/useCameraAccess';
import { usePreviewStatus } from '@/hooks/hunt/usePreviewStatus';
import { useServices } from '@/hooks/useServices';

import { Hud } from './Hud';
import { HudLabel } from './HudLabel';

interface CameraGateProps {
  children: ReactNode;
}

function ErrorHeader(): ReactElement {
  return <ScreenTitle title={useTranslation().t('hunt.title')} hasBackButton />;
}

function CameraStarting(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CenteredLayer aria-hidden>
        <ActivityIndicator size="large" color={PALETTES.dark.rewardText} />
      </CenteredLayer>
      <Hud hint={<HudLabel text={t('hunt.hints.camera')} />} />
    </>
  );
}

function PreviewGate({ children }: CameraGateProps): ReactElement {
  const { Preview } = useServices().camera;
  const { status, onReady, onError, restartPreview } = usePreviewStatus();
  if (status === 'failed') {
    return <CameraFailedScreen header={<ErrorHeader />} onRetry={restartPreview} />;
  }
  return (
    <>
      <StatusBar style="light" />
      <Preview onReady={onReady} onError={onError} />
      {status === 'ready' ? children : <CameraStarting />}
    </>
  );
}

/** Shows `children` over the running camera preview, or the reason why it is not running. */
export function CameraGate({ children }: CameraGateProps): ReactElement {
  const access = useCameraAccess();
  switch (access.status) {
    case 'checking':
      return <CameraStarting />;
    case 'granted':
      return <PreviewGate>{children}</PreviewGate>;
    case 'unavailable':
      return (
        <CameraFailedScreen
          header={<ErrorHeader />}
          onRetry={() => void access.checkPermission()}
        />
      );
    default:
      return <CameraDeniedScreen header={<ErrorHeader />} access={access} />;
  }
}
