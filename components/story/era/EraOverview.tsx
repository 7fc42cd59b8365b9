import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraHeading } from '@/components/story/EraHeading';
import { EraProgressBar } from '@/components/story/EraProgressBar';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useEraStep } from '@/hooks/story/useEraStep';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { useWordCountText } from '@/hooks/story/useWordCountText';
import { useCorpus } from '@/hooks/useProgress';
import type { Era } from '@/lib/corpus/types';

interface EraOverviewProps {
  era: Era;
}

/** An era's heading with its completion or, if it is locked, with what unlocks it. */
export function EraOverview({ era }: EraOverviewProps): ReactElement {
  const corpus = useCorpus();
  const { status, fraction } = useEraStep(era);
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
