import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { usePalette } from '@/hooks/useAppearance';
import type { EraId, GameType } from '@/lib/corpus/types';

import { PairsScene, WordSetsScene } from './card-scenes';
import { AnagramScene, HangmanScene, WordSearchScene } from './letter-scenes';
import { ConnectScene, QuizScene, TimelineScene } from './matching-scenes';

export type ArtworkName = GameType | 'wordSets';

interface GameArtworkProps {
  name: ArtworkName;
  /** Sets the frame. The scene is centred and scaled to fit it. */
  style: StyleProp<ViewStyle>;
}

/** Each background is the container colour of the era `tint`. */
const ARTWORKS: Record<ArtworkName, { Scene: ComponentType; tint: EraId }> = {
  quiz: { Scene: QuizScene, tint: 'early-rus' },
  hangman: { Scene: HangmanScene, tint: 'muscovite-rus' },
  wordsearch: { Scene: WordSearchScene, tint: 'kievan-rus' },
  anagram: { Scene: AnagramScene, tint: 'imperial' },
  pairs: { Scene: PairsScene, tint: 'twentieth-century' },
  connect: { Scene: ConnectScene, tint: 'early-rus' },
  timeline: { Scene: TimelineScene, tint: 'kievan-rus' },
  wordSets: { Scene: WordSetsScene, tint: 'imperial' },
};

export const GameArtwork = memo(function GameArtwork({
  name,
  style,
}: GameArtworkProps): ReactElement {
  const { Scene, tint } = ARTWORKS[name];
  const backgroundColor = usePalette().eras[tint].container;
  return (
    <View aria-hidden pointerEvents="none" style={[{ backgroundColor }, style]}>
      <Svg width="100%" height="100%" viewBox="-4 0 148 72" style={StyleSheet.absoluteFill}>
        <Scene />
      </Svg>
    </View>
  );
});
