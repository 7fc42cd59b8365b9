import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedHeight } from '@/components/games/shared/AnimatedHeight';
import { Badge } from '@/components/ui/Badge';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId } from '@/lib/corpus/types';

interface EraBannerProps {
  eraId: EraId;
  isCollapsed: boolean;
}

const WINDOW_HEIGHT_FRACTIONS = { phone: 0.2, tablet: 0.29 };

/** The era of the asked word. It is no hint, because the distractors share that era. */
export function EraBanner({ eraId, isCollapsed }: EraBannerProps): ReactElement {
  const language = useLanguage();
  const era = useCorpus().getEra(eraId);
  const { isTablet } = useWindowClass();
  const { height } = useWindowDimensions();
  const expandedHeight = height * WINDOW_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  return (
    <AnimatedHeight height={isCollapsed ? 0 : expandedHeight}>
      <View aria-hidden={isCollapsed} style={styles.banner}>
        <EraIllustration eraId={eraId} style={styles.illustration} />
        <Badge text={era.title[language]} color="text" backgroundColor="surface" />
      </View>
    </AnimatedHeight>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    marginBottom: SPACING.md,
    padding: SPACING.sm,
  },
  illustration: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card },
});
