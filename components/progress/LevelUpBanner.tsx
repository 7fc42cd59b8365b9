import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Entrance } from '@/components/ui/motion/Entrance';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/dimensions';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useLevelTitle } from '@/hooks/useLevelTitle';
import { getLevelProgress } from '@/lib/progress/xp';

import { LevelMedal } from './LevelMedal';

interface LevelUpBannerProps {
  /** Total XP after the threshold was crossed. */
  xp: number;
}

export function LevelUpBanner({ xp }: LevelUpBannerProps): ReactElement {
  const { t } = useTranslation();
  const { level, nextLevelXp, fraction } = getLevelProgress(xp);
  const title = useLevelTitle(level);
  return (
    <Entrance effect="zoom" delayMs={STANDARD_DURATION_MS}>
      <BarkPanel
        accessible
        aria-label={t('common.levelUpLabel', { level, title })}
        style={styles.panel}
      >
        <LevelMedal level={level} size={46} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{t('common.levelUp', { title })}</AppText>
          <View style={styles.progressRow}>
            <ProgressBar fraction={fraction} label={t('common.levelProgress')} style={styles.bar} />
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.3}
            >{`${xp} / ${nextLevelXp}`}</AppText>
          </View>
        </View>
      </BarkPanel>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1 },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});
