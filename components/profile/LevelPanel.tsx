import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelMedal } from '@/components/progress/LevelMedal';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import { getLevelProgress } from '@/lib/progress/xp';

export function LevelPanel(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useWindowClass();
  const xp = useProgress(({ profile }) => profile.xp);
  const { level, nextLevelXp, fraction } = getLevelProgress(xp);
  const title = useLevelTitle(level);
  return (
    <BarkPanel style={styles.panel}>
      <View aria-hidden>
        <LevelMedal level={level} size={isTablet ? 88 : 62} hasRing />
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText
            variant="heading"
            aria-label={t('profile.level', { level, title })}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText variant="bodyBold" color="rewardText" maxFontSizeMultiplier={1.5}>
            {t('profile.totalXp', { xp })}
          </AppText>
        </View>
        <ProgressBar fraction={fraction} label={t('common.levelProgress')} style={styles.track} />
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
          {t('profile.remainingXp', { xp: nextLevelXp - xp, level: level + 1 })}
        </AppText>
      </View>
    </BarkPanel>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1, gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { backgroundColor: palette.panelBorder },
}));
