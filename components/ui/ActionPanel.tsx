import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET_DP, SPACING } from '@/constants/dimensions';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

import { AppText } from './AppText';
import { BarkPanel } from './BarkPanel';
import { Button, type ButtonProps } from './Button';
import { Pictogram } from './Pictogram';

interface ActionPanelProps {
  pictogram: string;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The narrowest window, at the default text size, in which the button fits beside the text. */
const MIN_INLINE_WINDOW_WIDTH_DP = 300;

/** A birch-bark banner with a pictogram, two lines of text and an optional button. */
export function ActionPanel({ pictogram, title, message, action }: ActionPanelProps): ReactElement {
  const palette = usePalette();
  const { isTablet } = useWindowClass();
  const { width } = useWindowDimensions();
  const { fontScale } = useAppearance();
  const isInline = width / fontScale >= MIN_INLINE_WINDOW_WIDTH_DP;
  const button = action && (
    <Button
      {...action}
      isCompact={!isTablet}
      style={isTablet ? styles.tabletButton : styles.phoneButton}
    />
  );
  return (
    <BarkPanel style={[styles.panel, !isTablet && styles.phonePanel]}>
      <View style={[styles.row, !isTablet && styles.phoneRow]}>
        <Pictogram name={pictogram} size={isTablet ? 56 : 36} color={palette.rewardText} />
        <View accessible style={styles.texts}>
          <AppText variant={isTablet ? 'heading' : 'bodyBold'}>{title}</AppText>
          <AppText variant={isTablet ? 'body' : 'caption'} color="textMuted">
            {message}
          </AppText>
        </View>
        {isInline && button}
      </View>
      {!isInline && button}
    </BarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  phonePanel: { padding: 14 },
  row: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  phoneRow: { gap: 10 },
  texts: { flex: 1 },
  phoneButton: { minWidth: 76 },
  tabletButton: { paddingHorizontal: SPACING.xxl },
});
