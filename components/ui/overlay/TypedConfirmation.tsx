import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/TextField';

interface TypedConfirmationProps {
  confirmLabel: string;
  /** Disables both buttons, for the time in which the data is being erased. */
  isDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The field and buttons of a dialog that erases data. Case and outer spaces are ignored. */
export function TypedConfirmation({
  confirmLabel,
  isDisabled = false,
  onConfirm,
  onCancel,
}: TypedConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('common.confirmationWord');
  return (
    <>
      <TextField
        label={t('common.confirmationPrompt', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', isDisabled, onPress: onCancel },
          {
            label: confirmLabel,
            variant: 'destructive',
            isDisabled: isDisabled || text.trim().toLowerCase() !== word,
            onPress: onConfirm,
          },
        ]}
      />
    </>
  );
}
