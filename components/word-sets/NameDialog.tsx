import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/overlay/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useProgress } from '@/hooks/useProgress';
import type { WordSet } from '@/lib/progress/types';
import { findNameError, MAX_NAME_LENGTH, type NameError } from '@/lib/word-sets/word-set-name';

interface NameDialogProps {
  title: string;
  submitLabel: string;
  /** The set being renamed. Omit for a new set. */
  wordSet?: WordSet;
  /** Called only with a valid name. The form is locked until the promise settles. */
  onSubmit: (name: string) => Promise<void>;
  onCancel: () => void;
}

interface NameFormProps extends Omit<NameDialogProps, 'title'> {
  onDirtyChange: (isDirty: boolean) => void;
}

function NameForm({
  submitLabel,
  wordSet,
  onSubmit,
  onCancel,
  onDirtyChange,
}: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const wordSets = useProgress((progress) => progress.wordSets);
  const initialName = wordSet?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<NameError | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const otherWordSets = wordSets.filter(({ id }) => id !== wordSet?.id);

  function changeName(nextName: string): void {
    setName(nextName);
    onDirtyChange(nextName !== initialName);
    // An incomplete name can be empty or equal another one, so those errors wait for submission.
    setError(findNameError(nextName, otherWordSets) === 'tooLong' ? 'tooLong' : null);
  }

  async function submitName(): Promise<void> {
    const nameError = findNameError(name, otherWordSets);
    setError(nameError);
    if (nameError || isSaving) {
      return;
    }
    setIsSaving(true);
    await onSubmit(name);
    setIsSaving(false);
  }

  return (
    <>
      <TextField
        label={t('sets.name.label')}
        placeholder={t('sets.name.placeholder')}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={() => void submitName()}
        errorMessage={
          error ? t(`sets.name.errors.${error}`, { maxLength: MAX_NAME_LENGTH }) : undefined
        }
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', onPress: onCancel },
          { label: submitLabel, onPress: () => void submitName() },
        ]}
      />
    </>
  );
}

/** Asks for a set's name. Once text is typed, only the Cancel button discards it. */
export function NameDialog({ title, ...formProps }: NameDialogProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Dialog title={title} onDismiss={isDirty ? () => Keyboard.dismiss() : formProps.onCancel}>
      <NameForm {...formProps} onDirtyChange={setIsDirty} />
    </Dialog>
  );
}
