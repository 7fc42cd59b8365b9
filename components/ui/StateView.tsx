import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useIsTextLarge, usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

import { AppText } from './AppText';
import { Disc } from './Disc';
import { Pictogram } from './Pictogram';

interface StateViewProps {
  pictogram: string;
  /** Marks the state as a failure with a red badge. */
  errorIcon?: LucideIcon;
  title: string;
  message: string;
  /** Actions or details below the message. */
  children?: ReactNode;
}

/** The layout of every empty, denied and error state. It is a row on a phone in landscape. */
export function StateView({
  pictogram,
  errorIcon: ErrorIcon,
  title,
  message,
  children,
}: StateViewProps): ReactElement {
  const palette = usePalette();
  const { isCompactHeight, isLandscape } = useWindowClass();
  const isTextLarge = useIsTextLarge();
  const size = isCompactHeight || isTextLarge ? 96 : 156;
  return (
    <View style={[styles.container, isCompactHeight && isLandscape && styles.row]}>
      <View>
        <Disc size={size} color={palette.panel} ringColor={palette.panelBorder}>
          <Pictogram name={pictogram} size={size * 0.6} color={palette.rewardText} />
        </Disc>
        {ErrorIcon && (
          <Disc size={size / 3} color={palette.error} style={styles.errorBadge}>
            <ErrorIcon size={size / 6} color={palette.onPrimary} />
          </Disc>
        )}
      </View>
      <View style={styles.body}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.6} isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: SPACING.xxl },
  body: { width: '100%', maxWidth: 400, gap: SPACING.sm },
  errorBadge: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
