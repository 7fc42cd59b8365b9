import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { useProgressStore } from '@/hooks/useProgress';

import { ErrorDetails } from './ErrorDetails';

/** Reports a failed write from any screen and lets the user retry or cancel it. */
export function WriteFailureDialog(): ReactElement | null {
  const { t } = useTranslation();
  const failure = useStore(useProgressStore(), (state) => state.writeFailure);

  // An overlay does not avoid a keyboard that was open before it mounted.
  useEffect(() => {
    if (failure) {
      Keyboard.dismiss();
    }
  }, [failure]);

  if (!failure) {
    return null;
  }
  const cancelWrite = (): void => failure.resolve('cancel');
  return (
    <Dialog
      title={t('errors.write.title')}
      message={t('errors.write.message')}
      onDismiss={cancelWrite}
    >
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', onPress: cancelWrite },
          { label: t('common.retry'), onPress: () => failure.resolve('retry') },
        ]}
      />
      <ErrorDetails error={failure.error} />
    </Dialog>
  );
}
