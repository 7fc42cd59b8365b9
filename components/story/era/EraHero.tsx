import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { EraIllustration } from '@/components/ui/EraIllustration';
import { RADIUS } from '@/constants/dimensions';
import type { ThemeName } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAppearance } from '@/hooks/useAppearance';
import type { EraId } from '@/lib/corpus/types';

interface EraHeroProps {
  eraId: EraId;
  /** Plain sky added above the illustration, in dp, so that no building is behind a notch. */
  skyHeight: number;
  style: StyleProp<ViewStyle>;
}

/** The colour at the top edge of each illustration, which the dark theme dims. */
const SKY_COLORS: Record<EraId, Record<ThemeName, string>> = {
  'early-rus': { light: '#CFE6DC', dark: '#B3C6BD' },
  'kievan-rus': { light: '#F7D896', dark: '#D5BB82' },
  'muscovite-rus': { light: '#F5C3AE', dark: '#D4A996' },
  imperial: { light: '#BBD4F0', dark: '#A2B7CE' },
  'twentieth-century': { light: '#DDD2EA', dark: '#BFB6C9' },
};

const BLEND_HEIGHT_DP = 14;

/** An era's illustration at the top of the screen, ending in the page's rounded edge. */
export function EraHero({ eraId, skyHeight, style }: EraHeroProps): ReactElement {
  const styles = useStyles();
  const skyColor = SKY_COLORS[eraId][useAppearance().themeName];
  return (
    <View aria-hidden style={[{ paddingTop: skyHeight, backgroundColor: skyColor }, style]}>
      <EraIllustration eraId={eraId} style={[styles.illustration, { top: skyHeight }]} />
      <Svg width="100%" height={BLEND_HEIGHT_DP} style={styles.blend}>
        <Defs>
          <LinearGradient id={eraId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={skyColor} />
            <Stop offset="1" stopColor={skyColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${eraId})`} />
      </Svg>
      <View style={styles.pageEdge} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  illustration: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.background,
  },
  blend: { zIndex: 1 },
  pageEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Overlaps the page, so that pixel rounding leaves no line of the picture visible.
    bottom: -1,
    height: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.background,
  },
}));
