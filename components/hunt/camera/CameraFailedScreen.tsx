import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface CameraFailedScreenProps {
  header: ReactNode;
  onRetry: () => void;
}

export function CameraFailedScreen({ header, onRetry }: CameraFailedScreenProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('hunt.failed.title'));
  return (
    <Screen header={header} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <StateView
        pictogram="spyglass"
        errorIcon={TriangleAlert}
        title={t('hunt.failed.title')}
        message={t('hunt.failed.message')}
      />
    </Screen>
  );
}
