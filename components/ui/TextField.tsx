import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/dimensions';
import { TEXT_STYLES } from '@/constants/typography';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/useAppearance';

import { AppText, getMaxFontScale } from './AppText';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'multiline' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** Leaves `label` to the screen reader only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText variant="captionBold" color="textMuted">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          disableFullscreenUI
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: palette.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
