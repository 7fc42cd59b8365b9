import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { HuntCardFace } from '@/components/hunt/HuntCardFace';
import { useSceneGeometry } from '@/hooks/hunt/useSceneGeometry';
import type { CameraPose } from '@/lib/hunt/camera-pose';
import type { HuntCard } from '@/lib/hunt/placement';
import { projectCard } from '@/lib/hunt/projection';

interface AnchoredCardProps {
  card: HuntCard;
  pose: SharedValue<CameraPose>;
  isLocked: boolean;
}

/**
 * Draws `card` at its direction in the room, on the UI thread. The transform is split over three
 * views because Android decomposes each view's matrix and discards its skew.
 */
export const AnchoredCard = memo(function AnchoredCard({
  card,
  pose,
  isLocked,
}: AnchoredCardProps): ReactElement {
  const { focalLength, cardScale } = useSceneGeometry();
  const projection = useDerivedValue(() => projectCard(card.direction, pose.get(), focalLength));

  const positionStyle = useAnimatedStyle(() => {
    const current = projection.get();
    if (!current) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: current.translateX },
        { translateY: current.translateY },
        { rotate: `${current.bearingRad}rad` },
        { scaleX: current.radialScale },
        { scaleY: current.tangentialScale },
      ],
    };
  });
  const perspectiveStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: projection.get()?.perspective ?? focalLength },
      { rotateY: `${-(projection.get()?.offAxisRad ?? 0)}rad` },
    ],
  }));
  const spinStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${projection.get()?.spinRad ?? 0}rad` }, { scale: cardScale }],
  }));

  return (
    <Animated.View testID="hunt-card" style={[styles.anchor, positionStyle]}>
      <Animated.View style={perspectiveStyle}>
        <Animated.View style={spinStyle}>
          <HuntCardFace wordId={card.wordId} isGlowing={isLocked} />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ anchor: { position: 'absolute' } });
