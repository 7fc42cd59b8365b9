import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraHeading } from '@/components/story/EraHeading';
import { EraProgressBar } from '@/components/story/EraProgressBar';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { useWordCountText } from '@/hooks/story/useWordCountText';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import type { Era } from '@/lib/corpus/types';
import { getEraStep } from '@/lib/story/story-progress';

interface EraOverviewProps {
  era: Era;
}

/** An era's heading with its completion or, if it is locked, with what unlocks it. */
export function EraOverview({ era }: EraOverviewProps): ReactElement {
  const corpus = useCorpus();
  const chapters = useProgress((progress) => progress.chapters);
  const { status, fraction } = getEraStep(corpus, chapters, era);
  const wordCountText = useWordCountText(corpus.getEraWords(era.id));
  const unlockHint = useUnlockHint(era);
  return (
    <View style={styles.overview}>
      <EraHeading era={era} isLarge />
      {status === 'locked' ? (
        <AppText variant="captionBold" color="rewardText">
          {unlockHint}
        </AppText>
      ) : (
        <View style={styles.progressRow}>
          <AppText variant="captionBold" color="rewardText">
            {wordCountText}
          </AppText>
          <View style={styles.bar}>
            <EraProgressBar fraction={fraction} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { width: '100%', gap: SPACING.sm },
  progressRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  bar: { flexGrow: 1, flexBasis: 160 },
});
