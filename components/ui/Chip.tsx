import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected, onPress, trailingIcon: Icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="captionBold" color={color} style={styles.label}>
          {label}
        </AppText>
        {Icon && <Icon size={16} color={palette[color]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { minHeight: MIN_TOUCH_TARGET_DP, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.text, backgroundColor: palette.text },
  label: { flexShrink: 1 },
}));
