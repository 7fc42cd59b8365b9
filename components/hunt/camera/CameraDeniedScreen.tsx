import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Explains the missing permission. It also offers the prompt while the system can still show it. */
export function CameraDeniedScreen({ header, access }: CameraDeniedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { isLandscape } = useWindowClass();
  const buttons: ButtonProps[] = [
    { label: t('hunt.denied.openSettings'), onPress: () => void camera.openSettings() },
  ];
  if (access.status !== 'blocked') {
    buttons.unshift({
      label: t('hunt.denied.askAgain'),
      variant: 'secondary',
      onPress: () => void access.requestPermission(),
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
