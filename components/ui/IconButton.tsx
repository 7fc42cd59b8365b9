import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MIN_TOUCH_TARGET_DP, RADIUS } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Spoken by the screen reader. */
  label: string;
  color?: ColorToken;
  /** Draws a disc behind the icon. */
  hasSurface?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  hasSurface = false,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconColor = usePalette()[color];
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.88}
      style={[styles.base, hasSurface && styles.surface, style]}
      {...touchableProps}
    >
      <Icon size={24} color={iconColor} fill={isFilled ? iconColor : 'none'} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  base: {
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  surface: { backgroundColor: palette.surface },
}));
