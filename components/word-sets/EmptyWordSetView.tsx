import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';

export function EmptyWordSetView(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      pictogram="scroll-unfurled"
      title={t('sets.emptySet.title')}
      message={t('sets.emptySet.message')}
    />
  );
}
