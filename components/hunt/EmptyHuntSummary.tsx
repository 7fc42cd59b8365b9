import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface EmptyHuntSummaryProps {
  footer: ReactNode;
}

/** Ends a hunt that found no word with advice instead of a score. */
export function EmptyHuntSummary({ footer }: EmptyHuntSummaryProps): ReactElement {
  const { t } = useTranslation();
  const title = t('hunt.summary.titles.empty');
  useAnnouncement(title);
  return (
    <Screen footer={footer}>
      <StateView pictogram="spyglass" title={title} message={t('hunt.summary.emptyTip')} />
    </Screen>
  );
}
