import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { TypedConfirmation } from '@/components/ui/overlay/TypedConfirmation';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCommitChange } from '@/hooks/useProgress';
import { resetProgress } from '@/lib/progress/profile-rules';

import { ErasedDataList } from './ErasedDataList';

interface ResetDialogProps {
  onClose: () => void;
}

/** Asks for a typed confirmation, resets the progress and then reports the result. */
export function ResetDialog({ onClose }: ResetDialogProps): ReactElement {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const [keepsUserContent, setKeepsUserContent] = useState(false);
  const [status, setStatus] = useState<'confirming' | 'saving' | 'done'>('confirming');
  const isSaving = status === 'saving';

  function closeUnlessSaving(): void {
    if (!isSaving) {
      onClose();
    }
  }

  async function commitReset(): Promise<void> {
    setStatus('saving');
    const change = await commitChange((progress, now) =>
      resetProgress(progress, { keepsUserContent }, now),
    );
    setStatus(change ? 'done' : 'confirming');
  }

  if (status === 'done') {
    return (
      <Dialog
        title={t('settings.reset.doneTitle')}
        message={t(
          keepsUserContent ? 'settings.reset.doneKeptMessage' : 'settings.reset.doneMessage',
        )}
        onDismiss={onClose}
      >
        <Button label={t('common.gotIt')} onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('settings.reset.title')} onDismiss={closeUnlessSaving}>
      <ErasedDataList options={{ keepsUserContent }} />
      <SwitchRow
        title={t('settings.reset.keepUserContent')}
        isOn={keepsUserContent}
        disabled={isSaving}
        onChange={setKeepsUserContent}
      />
      <TypedConfirmation
        confirmLabel={t(isSaving ? 'settings.reset.saving' : 'settings.reset.confirm')}
        isDisabled={isSaving}
        onConfirm={() => void commitReset()}
        onCancel={onClose}
      />
    </Dialog>
  );
}
