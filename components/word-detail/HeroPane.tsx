import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

import { WordHero } from './WordHero';
import { WordToolbar } from './WordToolbar';

interface HeroPaneProps {
  word: Word;
  footer: ReactNode;
}

/** The toolbar, the hero and `footer` as a fixed pane beside the entry. */
export function HeroPane({ word, footer }: HeroPaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, pageMargin } = useWindowClass();
  const paneStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: Math.max(insets.bottom, pageMargin),
    backgroundColor: usePalette().eras[word.eraId].container,
  };

  return (
    <View style={[styles.pane, paneStyle]}>
      <View style={styles.fill}>
        <WordToolbar word={word} />
        <ScrollView contentContainerStyle={styles.hero}>
          <WordHero word={word} archHeight={isTablet ? 240 : 104} />
        </ScrollView>
      </View>
      <View style={{ paddingHorizontal: pageMargin }}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pane: {
    width: '42%',
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  hero: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
