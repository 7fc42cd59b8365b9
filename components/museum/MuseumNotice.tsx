import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Pictogram } from '@/components/ui/Pictogram';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAppearance, usePalette } from '@/hooks/useAppearance';
import { TILE_GAP_DP } from '@/lib/museum/grid-layout';

interface MuseumNoticeProps {
  pictogram: string;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Below this width of the texts, the button wraps to its own line. */
const MIN_TEXT_WIDTH_DP = 124;
/** Below this window width, the pictogram is omitted. */
const PICTOGRAM_BREAKPOINT_DP = 360;

/** A short message with one action, above or below the entries. */
export function MuseumNotice({
  pictogram,
  title,
  message,
  actionLabel,
  onAction,
}: MuseumNoticeProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useAppearance();
  const hasPictogram = useWindowDimensions().width >= PICTOGRAM_BREAKPOINT_DP * fontScale;
  return (
    <View style={styles.notice}>
      {hasPictogram && <Pictogram name={pictogram} size={34} color={palette.rewardText} />}
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH_DP * fontScale }]}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
      <Button label={actionLabel} variant="secondary" isCompact onPress={onAction} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    marginBottom: TILE_GAP_DP,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.panelBorder,
    backgroundColor: palette.panel,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
