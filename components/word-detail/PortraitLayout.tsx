import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FittedWord } from '@/components/ui/FittedWord';
import { Entrance } from '@/components/ui/motion/Entrance';
import { MAX_READING_WIDTH_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import { addStressMark } from '@/lib/text/stress';

import type { WordLayoutProps } from './layout-props';
import { WordHero } from './WordHero';
import { WordToolbar } from './WordToolbar';

/** The hero scrolls with the entry. Once its arch is out of view, the toolbar shows the headword. */
export function PortraitLayout({ word, footer, children }: WordLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, pageMargin } = useWindowClass();
  const tintStyle = { backgroundColor: usePalette().eras[word.eraId].container };
  const [isCollapsed, setIsCollapsed] = useState(false);
  const archHeight = isTablet ? 168 : 112;

  return (
    <View style={styles.fill}>
      <View style={[tintStyle, { height: insets.top }]} />
      <View style={styles.fill}>
        <View pointerEvents="box-none" style={styles.toolbar}>
          {isCollapsed && <Entrance effect="fade" style={[StyleSheet.absoluteFill, tintStyle]} />}
          <WordToolbar wordId={word.id}>
            {isCollapsed && (
              <Entrance aria-hidden>
                <FittedWord
                  text={addStressMark(word.headword, word.stressIndex)}
                  variant="heading"
                  maxFontSizeMultiplier={1.3}
                  isCentered
                />
              </Entrance>
            )}
          </WordToolbar>
        </View>
        <ScrollView
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > archHeight)}
        >
          <View style={[styles.overscrollFill, tintStyle]} />
          <View style={[styles.hero, tintStyle]}>
            <WordHero word={word} archHeight={archHeight} />
          </View>
          <View style={{ padding: pageMargin }}>{children}</View>
        </ScrollView>
      </View>
      <View
        style={[
          styles.footer,
          { paddingHorizontal: pageMargin, paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        {footer}
      </View>
    </View>
  );
}

const OVERSCROLL_HEIGHT_DP = 1000;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  // Continues the hero's colour above the content while iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT_DP,
    width: '100%',
    height: OVERSCROLL_HEIGHT_DP,
  },
  hero: {
    paddingTop: SPACING.sm,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  footer: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH_DP,
    alignSelf: 'center',
    paddingTop: SPACING.sm,
  },
});
