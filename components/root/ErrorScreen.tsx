import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';

import { ErrorDetails } from './ErrorDetails';

interface ErrorScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
  /** Further actions below Retry. */
  children?: ReactNode;
}

export function ErrorScreen({
  title,
  message,
  error,
  onRetry,
  children,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          {children}
        </>
      }
    >
      <StateView
        pictogram="broken-pottery"
        errorIcon={TriangleAlert}
        title={title}
        message={message}
      >
        <ErrorDetails error={error} />
      </StateView>
    </Screen>
  );
}
