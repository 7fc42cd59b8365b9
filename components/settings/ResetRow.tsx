import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

import { ResetDialog } from './ResetDialog';

export function ResetRow(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.reset.action')}
        subtitle={t('settings.reset.hint')}
        leading={<IconDisc icon={RotateCcw} tone="error" />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <ResetDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
