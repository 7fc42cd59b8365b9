import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import type { CameraAccess } from '@/hooks/hunt/useCameraAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useWindowClass } from '@/hooks/useWindowClass';

interface CameraDeniedScreenProps {
  header: ReactNode;
  access: CameraAccess;
}

/** Explains the missing permission. It also offers the prompt while the system may still show it. */
export function CameraDeniedScreen({ header, access }: CameraDeniedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { isLandscape } = useWindowClass();
  const isBlocked = access.status === 'blocked';

  async function requestAccess(): Promise<void> {
    const nextStatus = await access.requestPermission();
    if (isBlocked && nextStatus === 'blocked') {
      await camera.openSettings();
    }
  }

  const buttons: ButtonProps[] = [
    { label: t('hunt.denied.openSettings'), onPress: () => void camera.openSettings() },
  ];
  // Android also reports a dismissed prompt as `blocked`, and only another request clears that.
  if (!isBlocked || Platform.OS === 'android') {
    buttons.unshift({
      label: t('hunt.denied.askAgain'),
      variant: 'secondary',
      onPress: () => void requestAccess(),
    });
  }
  useAnnouncement(t('hunt.denied.title'));
  return (
    <Screen
      header={header}
      footer={
        isLandscape ? (
          <ButtonRow buttons={buttons} />
        ) : (
          buttons.map((button) => <Button key={button.label} {...button} />)
        )
      }
    >
      <StateView
        pictogram="spyglass"
        errorIcon={CameraOff}
        title={t('hunt.denied.title')}
        message={t('hunt.denied.message')}
      />
    </Screen>
  );
}
