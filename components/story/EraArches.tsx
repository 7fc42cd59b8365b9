import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/motion/Entrance';
import { SPACING } from '@/constants/dimensions';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';

import { CroppedEraIllustration } from './CroppedEraIllustration';

/** How much lower an arch is than its inner neighbour, as a fraction of the tallest. */
const ARCH_HEIGHT_STEP = 0.15;

/** Every era's illustration in an arched window. They appear in chronological order. */
export function EraArches(): ReactElement {
  const styles = useStyles();
  const { eras } = useCorpus();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneHeight = isCompactHeight ? 120 : 200;
  const maxHeight = isTablet ? 300 : phoneHeight;
  const middleIndex = (eras.length - 1) / 2;
  return (
    <View aria-hidden style={styles.arches}>
      {eras.map((era, index) => {
        const height = maxHeight * (1 - ARCH_HEIGHT_STEP * Math.abs(index - middleIndex));
        return (
          <Entrance key={era.id} delayMs={index * STANDARD_DURATION_MS} style={styles.era}>
            <CroppedEraIllustration eraId={era.id} style={[styles.arch, { height }]} />
            <AppText
              variant="footnoteBold"
              color="rewardText"
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {era.startYear}
            </AppText>
          </Entrance>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  arches: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    marginVertical: SPACING.sm,
  },
  era: { flex: 1, gap: SPACING.xs },
  arch: {
    borderTopLeftRadius: 72,
    borderTopRightRadius: 72,
    borderWidth: 2,
    borderColor: palette.reward,
  },
}));
