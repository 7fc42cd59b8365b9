import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommitChange } from '@/hooks/useProgress';
import { useServices } from '@/hooks/useServices';
import { createWordSet } from '@/lib/word-sets/word-set-rules';

import { NameDialog } from './NameDialog';

interface CreateWordSetDialogProps {
  initialWordIds?: string[];
  onClose: () => void;
  /** Called after `onClose`, once the set is stored. */
  onCreated?: (wordSetId: string) => void;
}

export function CreateWordSetDialog({
  initialWordIds = [],
  onClose,
  onCreated,
}: CreateWordSetDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const commitChange = useCommitChange();

  async function saveWordSet(name: string): Promise<void> {
    const fields = { id: services.createId(), name, wordIds: initialWordIds };
    if (await commitChange((_progress, now) => createWordSet(fields, now))) {
      onClose();
      onCreated?.(fields.id);
    }
  }

  return (
    <NameDialog
      title={t('sets.name.createTitle')}
      submitLabel={t('sets.name.submit')}
      onSubmit={saveWordSet}
      onCancel={onClose}
    />
  );
}
