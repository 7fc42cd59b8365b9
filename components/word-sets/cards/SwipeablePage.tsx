import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Entrance } from '@/components/ui/motion/Entrance';
import { useAppearance } from '@/hooks/useAppearance';

/** The change of page index: 1 is the next page and -1 the previous one. */
export type PageStep = 1 | -1;

interface SwipeablePageProps {
  /** The step that led to this page. It sets the side from which the page enters. */
  entryStep: PageStep;
  onSwipe: (step: PageStep) => void;
  children: ReactNode;
}

const ENTRY_OFFSET_DP = 120;
const ACTIVATION_DISTANCE_DP = 12;
const SWIPE_DISTANCE_DP = 80;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_DURATION_S = 0.1;

/** A page that slides in when it mounts, follows a horizontal drag and reports a swipe. */
export function SwipeablePage({ entryStep, onSwipe, children }: SwipeablePageProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const offset = useSharedValue(isMotionReduced ? 0 : entryStep * ENTRY_OFFSET_DP);
  useEffect(() => {
    offset.set(withSpring(0));
  }, [offset]);

  const panGesture = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      offset.set(withSpring(0));
      const distance = translationX + velocityX * PROJECTION_DURATION_S;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE_DP) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
        <Entrance effect="fade" style={StyleSheet.absoluteFill}>
          {children}
        </Entrance>
      </Animated.View>
    </GestureDetector>
  );
}
