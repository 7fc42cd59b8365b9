import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { getMaxFontScale } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { SPACING } from '@/constants/dimensions';
import { TEXT_STYLES } from '@/constants/typography';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

interface NoteInputProps {
  initialText: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/**
 * A text area that shrinks to the height left by the keyboard. It has no `maxLength`, which would
 * truncate pasted text, and holds its own value because props reach an overlay one commit late.
 */
export function NoteInput({ initialText, isInvalid, onChangeText }: NoteInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [text, setText] = useState(initialText);
  return (
    <BarkPanel style={[styles.panel, isInvalid && styles.invalid]}>
      <TextInput
        aria-label={t('word.note.inputLabel')}
        placeholder={t('word.note.placeholder')}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          onChangeText(nextText);
        }}
        autoFocus
        multiline
        disableFullscreenUI
        maxFontSizeMultiplier={getMaxFontScale('reading')}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.primary}
        style={styles.input}
      />
    </BarkPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { height: 220, flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  invalid: { borderColor: palette.error },
  input: {
    flex: 1,
    padding: 0,
    color: palette.text,
    fontFamily: TEXT_STYLES.reading.fontFamily,
    fontSize: TEXT_STYLES.reading.fontSize,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
