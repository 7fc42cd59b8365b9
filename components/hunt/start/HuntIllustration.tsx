import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { HuntCardFace } from '@/components/hunt/HuntCardFace';
import { ReticleRing } from '@/components/hunt/ReticleRing';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { PALETTES } from '@/constants/palette';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId } from '@/lib/corpus/types';

interface HuntIllustrationProps {
  eraId: EraId;
}

/** The artwork is laid out at this width and then scaled to its frame. */
const ARTWORK_WIDTH_DP = 720;

const CARD_TRANSFORMS: ViewStyle['transform'][] = [
  [{ scale: 1 }],
  [{ translateX: -252 }, { translateY: -42 }, { rotate: '-9deg' }, { scale: 0.95 }],
  [{ translateX: 254 }, { translateY: 30 }, { rotate: '8deg' }, { scale: 0.95 }],
];

/** A phone that has one of three cards in its reticle, over the scene of an era. */
export function HuntIllustration({ eraId }: HuntIllustrationProps): ReactElement {
  const words = useCorpus().getEraWords(eraId).slice(0, CARD_TRANSFORMS.length);
  const [size, handleLayout] = useMeasuredSize();
  const { isCompactHeight, isLandscape } = useWindowClass();
  const aspectRatio = isCompactHeight && !isLandscape ? 2.25 : 2;
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }]} onLayout={handleLayout}>
      <EraIllustration eraId={eraId} style={StyleSheet.absoluteFill} />
      {size && (
        <CenteredLayer>
          <View style={[styles.artwork, { transform: [{ scale: size.width / ARTWORK_WIDTH_DP }] }]}>
            <View style={styles.phone}>
              <View style={styles.speaker} />
            </View>
            <CenteredLayer>
              <ReticleRing radius={110} isLocked />
            </CenteredLayer>
            {words.map((word, index) => (
              <View key={word.id} style={[styles.card, { transform: CARD_TRANSFORMS[index] }]}>
                <HuntCardFace wordId={word.id} isGlowing={index === 0} />
              </View>
            ))}
          </View>
        </CenteredLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
  artwork: {
    top: '5%',
    width: ARTWORK_WIDTH_DP,
    height: 360,
    alignItems: 'center',
    justifyContent: 'center',
  },
  phone: {
    position: 'absolute',
    top: 8,
    width: 280,
    height: 420,
    alignItems: 'center',
    borderRadius: 44,
    borderWidth: 10,
    borderColor: PALETTES.light.text,
    backgroundColor: PALETTES.light.scrim,
  },
  speaker: {
    top: 10,
    width: 72,
    height: 18,
    borderRadius: 9,
    backgroundColor: PALETTES.light.text,
  },
  card: { position: 'absolute' },
});
