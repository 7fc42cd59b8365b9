import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';

import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { CARD_SIZE_DP } from '@/components/hunt/HuntCardFace';
import { ReticleRing } from '@/components/hunt/ReticleRing';
import { Touchable } from '@/components/ui/Touchable';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useSceneGeometry } from '@/hooks/hunt/useSceneGeometry';
import { useAppearance } from '@/hooks/useAppearance';
import { useFeedback } from '@/hooks/useFeedback';
import { useCorpus } from '@/hooks/useProgress';
import { findNearestCard } from '@/lib/hunt/aiming';
import type { CameraPose } from '@/lib/hunt/camera-pose';
import type { HuntCard } from '@/lib/hunt/placement';
import { getCardOffset } from '@/lib/hunt/projection';

interface ReticleProps {
  cards: readonly HuntCard[];
  pose: SharedValue<CameraPose>;
  lockedWordId: string | null;
}

const LOCK_SPRING = { duration: STANDARD_DURATION_MS, dampingRatio: 0.6 };
const UNLOCKED_ROTATION_DEG = -45;
const UNLOCKED_SCALE = 0.9;

/** The ring at the centre of the view. It moves onto a locked card, which a press then collects. */
export function Reticle({ cards, pose, lockedWordId }: ReticleProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const playFeedback = useFeedback();
  const { isMotionReduced } = useAppearance();
  const { focalLength, reticleRadius, cardScale } = useSceneGeometry();
  const collectLockedCard = useHunt((state) => state.collectLockedCard);
  const isLocked = lockedWordId !== null;
  // A locked card's centre can be on the ring, so the target extends half a card beyond it.
  const targetSize = 2 * reticleRadius + CARD_SIZE_DP.width * cardScale;

  const lockFraction = useDerivedValue(() => {
    const target = Number(isLocked);
    return isMotionReduced ? target : withSpring(target, LOCK_SPRING);
  });
  const ringStyle = useAnimatedStyle(() => {
    const card = findNearestCard(cards, pose.get());
    const offset = card ? getCardOffset(card.direction, pose.get(), focalLength) : { x: 0, y: 0 };
    return {
      transform: [
        { translateX: offset.x * lockFraction.get() },
        { translateY: offset.y * lockFraction.get() },
        { rotate: `${UNLOCKED_ROTATION_DEG * (1 - lockFraction.get())}deg` },
        { scale: UNLOCKED_SCALE + (1 - UNLOCKED_SCALE) * lockFraction.get() },
      ],
    };
  });

  useEffect(() => {
    if (lockedWordId) {
      playFeedback('selection');
    }
  }, [lockedWordId, playFeedback]);

  return (
    <>
      <CenteredLayer>
        <Animated.View style={ringStyle}>
          <ReticleRing radius={reticleRadius} isLocked={isLocked} />
        </Animated.View>
      </CenteredLayer>
      {isLocked && (
        <CenteredLayer pointerEvents="box-none">
          <Touchable
            aria-label={t('hunt.live.collect', { headword: corpus.getWord(lockedWordId).headword })}
            onPress={() => void collectLockedCard()}
            style={{ width: targetSize, height: targetSize }}
          />
        </CenteredLayer>
      )}
    </>
  );
}
