import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Disc } from '@/components/ui/Disc';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';
import { DIFFICULTIES, type Difficulty } from '@/lib/corpus/types';

interface DifficultyEmblemProps {
  difficulty: Difficulty;
}

const BAR_HEIGHT_STEP_DP = 7;

/** Three rising bars, of which the first `difficulty` are filled. */
export function DifficultyEmblem({ difficulty }: DifficultyEmblemProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Disc size={42} color={palette.panel}>
      <View style={styles.bars}>
        {DIFFICULTIES.map((level) => (
          <View
            key={level}
            style={[
              styles.bar,
              { height: level * BAR_HEIGHT_STEP_DP },
              level <= difficulty && styles.filledBar,
            ]}
          />
        ))}
      </View>
    </Disc>
  );
}

const useStyles = createStyleHook((palette) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2, backgroundColor: palette.panelBorder },
  filledBar: { backgroundColor: palette.rewardText },
}));
