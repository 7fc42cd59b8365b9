import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { CenteredLayer } from '@/components/hunt/CenteredLayer';
import { Entrance } from '@/components/ui/motion/Entrance';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useSceneGeometry } from '@/hooks/hunt/useSceneGeometry';
import type { CameraPose } from '@/lib/hunt/camera-pose';
import { convertDragToTurn } from '@/lib/hunt/projection';

import { AnchoredCard } from './AnchoredCard';
import { CollectEffect } from './CollectEffect';
import { GuideArrow } from './GuideArrow';
import { Reticle } from './Reticle';

interface SceneProps {
  pose: SharedValue<CameraPose>;
  isDraggable: boolean;
}

/** The cards in the room, the reticle and the arrow to the nearest card. */
export function Scene({ pose, isDraggable }: SceneProps): ReactElement {
  const { focalLength } = useSceneGeometry();
  const cards = useHunt((state) => state.remainingCards);
  const lockedWordId = useHunt((state) => state.lockedWordId);
  const revealedCard = useHunt((state) => state.revealedCard);
  const dragView = useHunt((state) => state.dragView);
  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('hunt-drag')
        .enabled(isDraggable)
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          dragView(convertDragToTurn(changeX, changeY, focalLength)),
        ),
    [isDraggable, dragView, focalLength],
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.scene}>
        <Entrance effect="fade" style={StyleSheet.absoluteFill}>
          <CenteredLayer aria-hidden>
            {cards.map((card) => (
              <AnchoredCard
                key={card.wordId}
                card={card}
                pose={pose}
                isLocked={card.wordId === lockedWordId}
              />
            ))}
          </CenteredLayer>
          {!revealedCard && <Reticle cards={cards} pose={pose} lockedWordId={lockedWordId} />}
          {!lockedWordId && !revealedCard && <GuideArrow cards={cards} pose={pose} />}
          {revealedCard && <CollectEffect card={revealedCard} pose={pose} />}
        </Entrance>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ scene: { ...StyleSheet.absoluteFill, overflow: 'hidden' } });
