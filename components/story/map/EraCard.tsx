import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { openEra } from '@/components/navigation/routes';
import { StatusIcon } from '@/components/story/StatusIcon';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { EraIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useEraLabel } from '@/hooks/story/useEraLabel';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import { formatEraYears } from '@/lib/corpus/era-years';
import type { Era } from '@/lib/corpus/types';
import { formatPercent } from '@/lib/progress/statistics';
import type { EraStep } from '@/lib/story/story-progress';

interface EraCardProps {
  step: EraStep;
  onLockedPress: (era: Era) => void;
}

/** Below this window width divided by the font scale, the text does not fit beside the picture. */
const MIN_ROW_WIDTH_DP = 290;

/** A collapsed era. It opens the chapter list or, if locked, calls `onLockedPress`. */
export function EraCard({ step, onLockedPress }: EraCardProps): ReactElement {
  const { era, status, fraction } = step;
  const styles = useStyles();
  const language = useLanguage();
  const { isTablet } = useWindowClass();
  const { width } = useWindowDimensions();
  const { fontScale } = useAppearance();
  const label = useEraLabel(step);
  const isReadable = useIsReadable(status);
  const isRow = width / fontScale >= MIN_ROW_WIDTH_DP;
  return (
    <TouchableCard
      aria-label={label}
      onPress={() => (isReadable ? openEra(era.id) : onLockedPress(era))}
      style={[styles.card, isRow && styles.row, status === 'current' && styles.currentCard]}
    >
      <EraIllustration
        eraId={era.id}
        style={[isRow ? styles.thumbnail : styles.banner, !isReadable && styles.faded]}
      />
      <View style={[styles.body, isRow && styles.fill, isTablet && styles.tabletBody]}>
        <View style={styles.fill}>
          <AppText variant={isTablet ? 'heading' : 'subheading'}>{era.title[language]}</AppText>
          <AppText variant="caption" color="textMuted">
            {`${formatEraYears(era)} · ${formatPercent(fraction)}`}
          </AppText>
        </View>
        <StatusIcon status={status} />
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { padding: 0 },
  currentCard: { borderWidth: 2, borderColor: palette.reward },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  thumbnail: { width: '33%' },
  banner: { width: '100%', aspectRatio: ILLUSTRATION_ASPECT_RATIO },
  faded: { opacity: 0.6 },
  body: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  tabletBody: { minHeight: 98, paddingHorizontal: SPACING.lg },
}));
