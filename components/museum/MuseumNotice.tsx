import type { ReactElement } from 'react';
import { View } from 'react-native';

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

/** Below this width of the pictogram and texts, the button wraps to its own line. */
const MIN_SUMMARY_WIDTH_DP = 175;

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
  return (
    <View style={styles.notice}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH_DP * fontScale }]}>
        <Pictogram name={pictogram} size={34} color={palette.rewardText} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </View>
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
    gap: SPACING.sm,
    marginBottom: TILE_GAP_DP,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.panelBorder,
    backgroundColor: palette.panel,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
}));
