import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

import type { WordLayoutProps } from './layout-props';
import { WordHero } from './WordHero';
import { WordToolbar } from './WordToolbar';

/** The hero and the footer form a fixed pane beside the scrolling entry. */
export function LandscapeLayout({ word, footer, children }: WordLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, pageMargin } = useWindowClass();
  const paneStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: Math.max(insets.bottom, pageMargin),
    backgroundColor: usePalette().eras[word.eraId].container,
  };

  return (
    <View style={styles.container}>
      <View style={[styles.pane, paneStyle]}>
        <View style={styles.fill}>
          <WordToolbar wordId={word.id} style={styles.toolbar} />
          <ScrollView contentContainerStyle={styles.hero}>
            <WordHero word={word} archHeight={isTablet ? 240 : 104} />
          </ScrollView>
        </View>
        <View style={{ paddingHorizontal: pageMargin }}>{footer}</View>
      </View>
      <ScrollView
        style={[styles.fill, { marginTop: insets.top }]}
        contentContainerStyle={{ paddingRight: insets.right, paddingBottom: insets.bottom }}
      >
        <View style={[styles.entry, { padding: pageMargin }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  pane: {
    width: '42%',
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  toolbar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  hero: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  entry: { width: '100%', maxWidth: MAX_READING_WIDTH_DP, alignSelf: 'center' },
});
