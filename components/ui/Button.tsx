import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { EDGE_HEIGHT_DP, MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onPrimary',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon size={20} color={palette[color]} />}
      <AppText
        variant={isCompact ? 'bodyBold' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  base: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
  compact: { minHeight: MIN_TOUCH_TARGET_DP, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: palette.primary, borderColor: palette.primaryEdge },
  secondary: { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
  destructive: { backgroundColor: palette.error, borderColor: palette.errorEdge },
  text: { borderBottomWidth: 0 },
  disabled: { backgroundColor: palette.border, borderColor: palette.border },
  label: { flexShrink: 1 },
}));
