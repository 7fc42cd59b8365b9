import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET_DP, SPACING } from '@/constants/dimensions';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenTitleProps {
  title: string;
  hasBackButton?: boolean;
  /** Buttons or badges at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab (large title) or of a pushed screen (back button and smaller title). */
export function ScreenTitle({
  title,
  hasBackButton = false,
  children,
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      {hasBackButton && <BackButton />}
      <AppText
        role="heading"
        variant={hasBackButton ? 'heading' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0 },
});
