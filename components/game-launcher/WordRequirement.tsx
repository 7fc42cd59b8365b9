import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePoolContext } from '@/hooks/usePoolContext';
import type { GameType } from '@/lib/corpus/types';
import { GAME_DEFINITIONS } from '@/lib/games/definitions';
import type { WordFilter } from '@/lib/games/word-filter';
import { getCountedWords, getWordPool } from '@/lib/games/word-pool';

import { useExclusionReasons } from './useExclusionReasons';

interface WordRequirementProps {
  gameType: GameType;
  /** A filter under which `gameType` has too few words. */
  filter: WordFilter;
}

const SLOT_SIZE_DP = 40;

/** Shows one slot per word that a game needs, filled with the words that it can use. */
export function WordRequirement({ gameType, filter }: WordRequirementProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = usePoolContext();
  const { minimumWordCount } = GAME_DEFINITIONS[gameType];
  const usableWords = getCountedWords(gameType, getWordPool(gameType, filter, context));
  const reasons = useExclusionReasons(gameType, filter);
  return (
    <>
      <View aria-hidden style={styles.slots}>
        {usableWords.map((word) => (
          <EraEmblem key={word.id} entry={word} size={SLOT_SIZE_DP} />
        ))}
        {Array.from({ length: minimumWordCount - usableWords.length }, (_, index) => (
          <View key={index} style={styles.emptySlot} />
        ))}
      </View>
      <AppText>
        {t('hub.shortfall.message', {
          game: t(`games.names.${gameType}`),
          count: minimumWordCount,
          usableCount: usableWords.length,
        })}
      </AppText>
      {reasons.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {reasons.join(' ')}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  emptySlot: {
    width: SLOT_SIZE_DP,
    height: SLOT_SIZE_DP,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.panelBorder,
  },
}));
