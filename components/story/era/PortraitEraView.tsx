import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { Entrance } from '@/components/ui/motion/Entrance';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { MIN_TOUCH_TARGET_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useScrollIntoView } from '@/hooks/story/useScrollIntoView';
import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter, Era } from '@/lib/corpus/types';

import { ChapterList } from './ChapterList';
import { EraHero } from './EraHero';
import { EraOverview } from './EraOverview';

interface PortraitEraViewProps {
  era: Era;
  onLockedPress: (chapter: Chapter) => void;
}

/** Room for the current chapter's card and the tab bar below it, at a font scale of 1. */
const BOTTOM_CLEARANCE_DP = 240;

/** The chapters below a full-width illustration, which a title bar replaces when it scrolls away. */
export function PortraitEraView({ era, onLockedPress }: PortraitEraViewProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const { isTablet, pageMargin } = useWindowClass();
  const { fontScale } = useAppearance();
  const [scrollRef, handleTargetLayout] = useScrollIntoView(
    height - BOTTOM_CLEARANCE_DP * fontScale,
  );
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  const heroHeight = width / ILLUSTRATION_ASPECT_RATIO + insets.top;
  const collapseOffset = heroHeight - insets.top - MIN_TOUCH_TARGET_DP - RADIUS.sheet;
  const barPadding = { paddingTop: insets.top + SPACING.xs, paddingHorizontal: pageMargin };

  return (
    <View style={styles.screen}>
      {isHeroVisible ? (
        <View pointerEvents="box-none" style={[styles.bar, barPadding]}>
          {/* The illustration's sky is light in both themes. */}
          {isFocused && <StatusBar style="dark" />}
          <BackButton hasSurface />
        </View>
      ) : (
        <Entrance effect="fade" style={[styles.bar, styles.titleBar, barPadding]}>
          <ScreenTitle title={era.title[language]} hasBackButton />
        </Entrance>
      )}
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < collapseOffset)
        }
        contentContainerStyle={[styles.content, { paddingHorizontal: pageMargin }]}
      >
        <EraHero
          eraId={era.id}
          skyHeight={insets.top}
          style={[styles.hero, { width, height: heroHeight, marginHorizontal: -pageMargin }]}
        />
        <EraOverview era={era} />
        <ChapterList
          eraId={era.id}
          hasTwoColumns={isTablet}
          onCurrentChapterLayout={handleTargetLayout}
          onLockedPress={onLockedPress}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, paddingBottom: SPACING.xs },
  titleBar: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  hero: { marginBottom: -SPACING.md },
}));
