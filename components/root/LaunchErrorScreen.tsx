import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { TypedConfirmation } from '@/components/ui/overlay/TypedConfirmation';
import type { DatabaseFailure } from '@/services/database/database-errors';

import { ErrorScreen } from './ErrorScreen';

interface LaunchErrorScreenProps {
  failure: DatabaseFailure;
  error: unknown;
  onRetry: () => void;
  onErase: () => void;
}

/** Erasing is offered only for failures that a retry cannot fix. */
export function LaunchErrorScreen({
  failure,
  error,
  onRetry,
  onErase,
}: LaunchErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <ErrorScreen
      title={t(`errors.launch.${failure}.title`)}
      message={t(`errors.launch.${failure}.message`)}
      error={error}
      onRetry={onRetry}
    >
      {failure !== 'unavailable' && (
        <Button
          label={t('errors.erase.action')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('errors.erase.title')}
          message={t('errors.erase.message')}
          onDismiss={closeDialog}
        >
          <TypedConfirmation
            confirmLabel={t('errors.erase.confirm')}
            onConfirm={onErase}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </ErrorScreen>
  );
}
