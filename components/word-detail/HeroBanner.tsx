import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';

import { WordHero, type WordHeroProps } from './WordHero';

const OVERSCROLL_HEIGHT_DP = 1000;

/** The hero on the era's colour, as the first item of a scroll view. */
export function HeroBanner({ word, archHeight }: WordHeroProps): ReactElement {
  const tintStyle = { backgroundColor: usePalette().eras[word.eraId].container };
  return (
    <>
      <View style={[styles.overscrollFill, tintStyle]} />
      <View style={[styles.banner, tintStyle]}>
        <WordHero word={word} archHeight={archHeight} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Continues the banner's colour above the content while iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT_DP,
    width: '100%',
    height: OVERSCROLL_HEIGHT_DP,
  },
  banner: {
    paddingTop: SPACING.sm,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
});
