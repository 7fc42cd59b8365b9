import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedSheet } from '@/components/story/LockedSheet';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/dimensions';
import { useCurrentChapter } from '@/hooks/story/useCurrentChapter';
import { useScrollIntoView } from '@/hooks/story/useScrollIntoView';
import { useAppearance } from '@/hooks/useAppearance';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Era } from '@/lib/corpus/types';
import { getEraStep } from '@/lib/story/story-progress';

import { CurrentEraCard } from './CurrentEraCard';
import { DottedPath } from './DottedPath';
import { EraCard } from './EraCard';
import { FinishedStoryCard } from './FinishedStoryCard';
import { MapHeader } from './MapHeader';

interface EraMapProps {
  onLockedPress: (era: Era) => void;
}

interface EraPathProps extends EraMapProps {
  /** Width of a collapsed era. The cards alternate between the left and the right edge. */
  cardWidth: `${number}%`;
  /** Replaces the collapsed card of the current era. */
  currentEraCard?: ReactElement;
}

/** Height of one collapsed era and the path below it, which stay visible above the current era. */
const PREVIOUS_ERA_HEIGHT_DP = { phone: 118, tablet: 144 };

function EraPath({ cardWidth, currentEraCard, onLockedPress }: EraPathProps): ReactElement[] {
  const corpus = useCorpus();
  const chapters = useProgress((progress) => progress.chapters);
  return corpus.eras.map((era, index) => {
    const step = getEraStep(corpus, chapters, era);
    const side = index % 2 === 0 ? 'left' : 'right';
    return (
      <Fragment key={era.id}>
        {index > 0 && <DottedPath direction={side} isUnlocked={step.status !== 'locked'} />}
        {step.status === 'current' && currentEraCard ? (
          currentEraCard
        ) : (
          <View style={[styles[side], { width: cardWidth }]}>
            <EraCard step={step} onLockedPress={onLockedPress} />
          </View>
        )}
      </Fragment>
    );
  });
}

/** The eras as a vertical path, scrolled to the current one. */
function EraMap({ onLockedPress }: EraMapProps): ReactElement {
  const { isTablet, isLandscape, isCompactHeight } = useWindowClass();
  const { fontScale } = useAppearance();
  const currentChapter = useCurrentChapter();
  const isPreviousEraVisible = !isCompactHeight && fontScale <= 1;
  const [scrollRef, handleTargetLayout] = useScrollIntoView(
    isPreviousEraVisible ? PREVIOUS_ERA_HEIGHT_DP[isTablet ? 'tablet' : 'phone'] : 0,
  );
  const mainCard = currentChapter ? (
    <CurrentEraCard chapter={currentChapter} />
  ) : (
    <FinishedStoryCard />
  );

  if (isTablet && isLandscape) {
    return (
      <Screen header={<MapHeader />}>
        <View style={styles.columns}>
          <View style={styles.mainColumn}>{mainCard}</View>
          <View style={styles.pathColumn}>
            <EraPath cardWidth="90%" onLockedPress={onLockedPress} />
          </View>
        </View>
      </Screen>
    );
  }

  const scrollTarget = (
    <View testID="era-map-scroll-target" onLayout={handleTargetLayout}>
      {mainCard}
    </View>
  );
  return (
    <Screen header={<MapHeader />} scrollRef={scrollRef} contentStyle={styles.path}>
      <EraPath
        cardWidth={isTablet || isLandscape ? '68%' : '92%'}
        currentEraCard={scrollTarget}
        onLockedPress={onLockedPress}
      />
      {!currentChapter && (
        <>
          <DottedPath direction="right" isUnlocked />
          {scrollTarget}
        </>
      )}
    </Screen>
  );
}

/** The Story tab. It owns the locked era's sheet, because a rotation remounts the map. */
export function EraMapScreen(): ReactElement {
  const { isLandscape } = useWindowClass();
  const [lockedEra, setLockedEra] = useState<Era | null>(null);
  return (
    <>
      {/* The key makes each orientation start at the current era. */}
      <EraMap key={isLandscape ? 'landscape' : 'portrait'} onLockedPress={setLockedEra} />
      {lockedEra && <LockedSheet entry={lockedEra} onClose={() => setLockedEra(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  path: { gap: 0 },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  mainColumn: { flex: 5 },
  pathColumn: { flex: 4 },
});
