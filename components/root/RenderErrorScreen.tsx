import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './ErrorScreen';

/** The fallback of the root error boundary. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('errors.render.title')}
      message={t('errors.render.message')}
      error={error}
      onRetry={() => void retry()}
    />
  );
}
