import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

interface ErrorDetailsProps {
  error: unknown;
}

/** Reveals the technical message on request. The app sends no reports, so users copy it. */
export function ErrorDetails({ error }: ErrorDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return isExpanded ? (
    <AppText variant="footnote" color="textMuted" isCentered selectable>
      {String(error)}
    </AppText>
  ) : (
    <Button
      label={t('errors.showDetails')}
      variant="text"
      isCompact
      onPress={() => setIsExpanded(true)}
    />
  );
}
