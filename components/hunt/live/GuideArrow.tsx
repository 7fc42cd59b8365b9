import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { Disc } from '@/components/ui/Disc';
import { PALETTES } from '@/constants/palette';
import { useSceneGeometry } from '@/hooks/hunt/useSceneGeometry';
import { findNearestCard } from '@/lib/hunt/aiming';
import type { CameraPose } from '@/lib/hunt/camera-pose';
import { getArrowBearingRad } from '@/lib/hunt/guidance';
import type { HuntCard } from '@/lib/hunt/placement';

interface GuideArrowProps {
  cards: readonly HuntCard[];
  pose: SharedValue<CameraPose>;
}

const RETICLE_GAP_DP = 28;
/** Keeps the arrow clear of the counter on a phone in landscape. */
const VERTICAL_MARGIN_DP = 76;

/** An arrow that moves around the reticle and points to the nearest of `cards`. */
export function GuideArrow({ cards, pose }: GuideArrowProps): ReactElement {
  const { height } = useWindowDimensions();
  const radiusX = useSceneGeometry().reticleRadius + RETICLE_GAP_DP;
  const radiusY = Math.min(radiusX, height / 2 - VERTICAL_MARGIN_DP);
  const arrowStyle = useAnimatedStyle(() => {
    const card = findNearestCard(cards, pose.get());
    const bearingRad = card ? getArrowBearingRad(card.direction, pose.get()) : 0;
    return {
      transform: [
        { translateX: radiusX * Math.cos(bearingRad) },
        { translateY: radiusY * Math.sin(bearingRad) },
        { rotate: `${bearingRad}rad` },
      ],
    };
  });
  return (
    <CenteredLayer aria-hidden>
      <Animated.View testID="guide-arrow" style={arrowStyle}>
        <Disc size={40} color={PALETTES.dark.scrim}>
          <ChevronsRight size={26} color={PALETTES.dark.rewardText} />
        </Disc>
      </Animated.View>
    </CenteredLayer>
  );
}
