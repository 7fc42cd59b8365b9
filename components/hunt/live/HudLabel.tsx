import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useWindowClass } from '@/hooks/useWindowClass';

interface HudLabelProps {
  text: string;
}

/** Text on a dark pill, legible over any camera image. */
export function HudLabel({ text }: HudLabelProps): ReactElement {
  const styles = useStyles();
  const { isCompactHeight } = useWindowClass();
  return (
    <View pointerEvents="none" style={styles.pill}>
      <AppText
        variant={isCompactHeight ? 'captionBold' : 'bodyBold'}
        maxFontSizeMultiplier={1.3}
        isCentered
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.scrim,
  },
}));
