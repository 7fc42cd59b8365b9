import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CroppedEraIllustration } from '@/components/story/CroppedEraIllustration';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/dimensions';
import { useScrollIntoView } from '@/hooks/story/useScrollIntoView';
import type { Chapter, Era } from '@/lib/corpus/types';

import { ChapterList } from './ChapterList';
import { EraOverview } from './EraOverview';

interface LandscapeEraViewProps {
  era: Era;
  onLockedPress: (chapter: Chapter) => void;
}

/** The illustrated era beside its chapters. Each column scrolls on its own. */
export function LandscapeEraView({ era, onLockedPress }: LandscapeEraViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const [scrollRef, handleTargetLayout] = useScrollIntoView(height * 0.6);
  return (
    <Screen isScrollable={false} contentStyle={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.cardColumn}>
        <Card style={styles.card}>
          <CroppedEraIllustration eraId={era.id} style={styles.illustration} />
          <View style={styles.backButton}>
            <BackButton hasSurface />
          </View>
          <View style={styles.overview}>
            <EraOverview era={era} />
          </View>
        </Card>
      </ScrollView>
      <ScrollView ref={scrollRef} style={styles.column} contentContainerStyle={styles.list}>
        <ChapterList
          eraId={era.id}
          onCurrentChapterLayout={handleTargetLayout}
          onLockedPress={onLockedPress}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.sm },
  column: { flex: 1 },
  cardColumn: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0 },
  illustration: { flexGrow: 1, minHeight: 140 },
  backButton: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  overview: { padding: SPACING.lg },
  list: { gap: SPACING.md },
});
