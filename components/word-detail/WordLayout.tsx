import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

import { HeroBanner } from './HeroBanner';
import { HeroPane } from './HeroPane';
import { WordToolbar } from './WordToolbar';

interface WordLayoutProps {
  word: Word;
  /** Stays visible while the entry scrolls. */
  footer: ReactNode;
  /** The entry. */
  children: ReactNode;
}

/**
 * Shows the hero above the entry in portrait, and beside it in landscape. Both orientations share
 * one scroll view, so a rotation preserves its offset and the state of `children`.
 */
export function WordLayout({ word, footer, children }: WordLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape, pageMargin } = useWindowClass();
  const tintStyle = { backgroundColor: usePalette().eras[word.eraId].container };
  const [isArchHidden, setIsArchHidden] = useState(false);
  const isPortrait = !isLandscape;
  const archHeight = isTablet ? 168 : 112;
  const footerPadding = {
    paddingHorizontal: pageMargin,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };

  return (
    <View style={styles.container}>
      {isLandscape && <HeroPane word={word} footer={footer} />}
      <View style={styles.fill}>
        <View style={[isPortrait && tintStyle, { height: insets.top }]} />
        <View style={styles.fill}>
          {isPortrait && <WordToolbar word={word} hasHeadword={isArchHidden} />}
          <ScrollView
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIsArchHidden(nativeEvent.contentOffset.y > archHeight)
            }
            contentContainerStyle={
              isLandscape && { paddingRight: insets.right, paddingBottom: insets.bottom }
            }
          >
            {isPortrait && <HeroBanner word={word} archHeight={archHeight} />}
            <View style={[isLandscape && styles.column, { padding: pageMargin }]}>{children}</View>
          </ScrollView>
        </View>
        {isPortrait && <View style={[styles.column, styles.footer, footerPadding]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_READING_WIDTH_DP, alignSelf: 'center' },
  footer: { paddingTop: SPACING.sm },
});
