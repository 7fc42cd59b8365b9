import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';

import { Dialog } from './Dialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for confirmation before one item is deleted. */
export function DeleteDialog({
  title,
  message,
  onConfirm,
  onCancel,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', onPress: onCancel },
          { label: t('common.delete'), variant: 'destructive', onPress: onConfirm },
        ]}
      />
    </Dialog>
  );
}
