import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { EraIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { EraId } from '@/lib/corpus/types';
import type { Size } from '@/lib/geometry';

interface CroppedEraIllustrationProps {
  eraId: EraId;
  /** Sets the frame, which the picture covers. */
  style: StyleProp<ViewStyle>;
}

/** Horizontal position of each illustration's main subject, as a fraction of its width. */
const FOCUS_FRACTIONS: Record<EraId, number> = {
  'early-rus': 0.33,
  'kievan-rus': 0.5,
  'muscovite-rus': 0.285,
  imperial: 0.325,
  'twentieth-century': 0.25,
};

function getIllustrationBounds(frame: Size, focusFraction: number): ViewStyle {
  const width = Math.max(frame.width, frame.height * ILLUSTRATION_ASPECT_RATIO);
  const centeredLeft = frame.width / 2 - width * focusFraction;
  return { width, left: Math.min(0, Math.max(centeredLeft, frame.width - width)) };
}

/** An era's illustration, cropped around its main subject to fit a narrow frame. */
export function CroppedEraIllustration({
  eraId,
  style,
}: CroppedEraIllustrationProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={[styles.frame, style]}>
      {size && (
        <EraIllustration
          eraId={eraId}
          style={[styles.illustration, getIllustrationBounds(size, FOCUS_FRACTIONS[eraId])]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  illustration: { position: 'absolute', top: 0, bottom: 0 },
});
