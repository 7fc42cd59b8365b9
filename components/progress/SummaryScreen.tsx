import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowClass } from '@/hooks/useWindowClass';
import { getLevel } from '@/lib/progress/xp';

import { Celebration } from './Celebration';
import { LevelUpBanner } from './LevelUpBanner';

interface SummaryScreenProps {
  artwork: ReactNode;
  title: string;
  /** The tiles of the statistics row. */
  tiles: ReactNode;
  /** Total XP before and after the activity; crossing a threshold shows the level-up banner. */
  xpBefore: number;
  xpAfter: number;
  /** Shows the celebration even if no level threshold was crossed. */
  hasCelebration?: boolean;
  footer: ReactNode;
  /** The details, which are a second column in landscape. */
  children: ReactNode;
}

/** The layout of the screen that ends a game, a hunt or a part of the story. */
export function SummaryScreen({
  artwork,
  title,
  tiles,
  xpBefore,
  xpAfter,
  hasCelebration = false,
  footer,
  children,
}: SummaryScreenProps): ReactElement {
  const { isLandscape, isTablet } = useWindowClass();
  const isLevelUp = getLevel(xpAfter) > getLevel(xpBefore);
  useAnnouncement(title);
  return (
    <DoubleTapGuard style={styles.fill}>
      <Screen
        footer={footer}
        maxWidth={isLandscape ? undefined : MAX_READING_WIDTH_DP}
        contentStyle={isTablet && styles.centered}
      >
        <View style={[styles.section, isLandscape && styles.columns]}>
          <View style={[styles.section, isLandscape && styles.fill]}>
            <View>
              {artwork}
              <AppText role="heading" variant="title" isCentered>
                {title}
              </AppText>
            </View>
            <View style={styles.tiles}>{tiles}</View>
          </View>
          <View style={[styles.section, isLandscape && styles.fill]}>
            {isLevelUp && <LevelUpBanner xp={xpAfter} />}
            {children}
          </View>
        </View>
      </Screen>
      {(hasCelebration || isLevelUp) && <Celebration />}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { justifyContent: 'center' },
  section: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
