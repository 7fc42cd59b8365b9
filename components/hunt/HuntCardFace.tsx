import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarkPanel } from '@/components/ui/BarkPanel';
import { Pictogram } from '@/components/ui/Pictogram';
import { Headword } from '@/components/word/Headword';
import { SPACING } from '@/constants/dimensions';
import { PALETTES } from '@/constants/palette';
import { useCorpus } from '@/hooks/useProgress';

import { FixedTheme } from './FixedTheme';

export const CARD_SIZE_DP = { width: 152, height: 124 } as const;

interface HuntCardFaceProps {
  wordId: string;
  isGlowing?: boolean;
}

/** A word on a piece of birch bark, which is light in both themes. */
export const HuntCardFace = memo(function HuntCardFace({
  wordId,
  isGlowing = false,
}: HuntCardFaceProps): ReactElement {
  const word = useCorpus().getWord(wordId);
  return (
    <FixedTheme themeName="light">
      <BarkPanel style={[styles.card, isGlowing && styles.glowing]}>
        <Pictogram name={word.icon} size={54} color={PALETTES.light.eras[word.eraId].foreground} />
        <Headword
          word={word}
          variant="subheading"
          maxFontSize={20}
          maxFontSizeMultiplier={1}
          isCentered
        />
      </BarkPanel>
    </FixedTheme>
  );
});

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    boxShadow: `0 6px 14px ${PALETTES.light.scrim}`,
  },
  glowing: {
    borderColor: PALETTES.dark.rewardText,
    boxShadow: `0 0 30px 8px ${PALETTES.dark.rewardText}`,
  },
});
