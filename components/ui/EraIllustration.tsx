import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import earlyRus from '@/assets/generated/illustrations/early-rus.png';
import imperial from '@/assets/generated/illustrations/imperial.png';
import kievanRus from '@/assets/generated/illustrations/kievan-rus.png';
import muscoviteRus from '@/assets/generated/illustrations/muscovite-rus.png';
import twentiethCentury from '@/assets/generated/illustrations/twentieth-century.png';
import { useAppearance } from '@/hooks/useAppearance';
import type { EraId } from '@/lib/corpus/types';

interface EraIllustrationProps {
  eraId: EraId;
  /** Sets the frame. The 9:4 picture covers it; a wider frame crops the buildings. */
  style: StyleProp<ViewStyle>;
}

export const ILLUSTRATION_ASPECT_RATIO = 9 / 4;

const ILLUSTRATIONS: Record<EraId, number> = {
  'early-rus': earlyRus,
  'kievan-rus': kievanRus,
  'muscovite-rus': muscoviteRus,
  imperial,
  'twentieth-century': twentiethCentury,
};

export function EraIllustration({ eraId, style }: EraIllustrationProps): ReactElement {
  const { themeName } = useAppearance();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={ILLUSTRATIONS[eraId]}
        resizeMode="cover"
        style={[styles.image, themeName === 'dark' && styles.dimmed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  dimmed: { opacity: 0.85 },
});
