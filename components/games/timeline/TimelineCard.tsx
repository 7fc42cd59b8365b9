import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Headword } from '@/components/word/Headword';
import { SPACING } from '@/constants/dimensions';
import { STANDARD_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/create-style-hook';
import type { DragMotion } from '@/hooks/games/useBoardDrag';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import { getFrameCenter, interpolatePoint, type Frame, type Point } from '@/lib/geometry';

interface TimelineCardProps {
  word: Word;
  slotFrame: Frame;
  motion: DragMotion;
  /** The centre of the chosen era, into which the card disappears. `null` until the answer. */
  destination: Point | null;
}

const DRAGGED_SCALE = 0.56;
const DRAGGED_TILT_DEG = -4;
const HEADWORD_HEIGHT_FRACTION = 0.24;

/** The word to date. It shows no emblem, because an emblem has the colour of its era. */
export function TimelineCard({
  word,
  slotFrame,
  motion: { pointer, dragFraction },
  destination,
}: TimelineCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const styles = useStyles();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneMeaningVariant = isCompactHeight ? 'caption' : 'body';
  const dropFraction = useSharedValue(0);
  const isDropped = destination !== null;

  useEffect(() => {
    if (isDropped) {
      dropFraction.set(withTiming(1, { duration: STANDARD_DURATION_MS }));
    }
  }, [isDropped, dropFraction]);

  const animatedStyle = useAnimatedStyle(() => {
    const slotCenter = getFrameCenter(slotFrame);
    const position = pointer.get();
    // A card released over an era leaves from there, instead of springing back to the slot.
    const isReleasedOnEra = isDropped && position !== null && position.targetIndex !== null;
    const liftFraction = isReleasedOnEra ? 1 : dragFraction.get();
    const liftedCenter = interpolatePoint(slotCenter, position ?? slotCenter, liftFraction);
    const center = interpolatePoint(liftedCenter, destination ?? liftedCenter, dropFraction.get());
    return {
      opacity: 1 - dropFraction.get(),
      transform: [
        { translateX: center.x - slotCenter.x },
        { translateY: center.y - slotCenter.y },
        { scale: (1 - (1 - DRAGGED_SCALE) * liftFraction) * (1 - dropFraction.get()) },
        { rotate: `${DRAGGED_TILT_DEG * liftFraction}deg` },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      testID="timeline-card"
      aria-hidden={isDropped}
      accessibilityHint={t('timeline.hint')}
      style={[styles.card, slotFrame, animatedStyle]}
    >
      <BarkPanel style={styles.panel}>
        <Headword
          testID="timeline-headword"
          word={word}
          variant={isCompactHeight ? 'subheading' : 'title'}
          maxFontSize={Math.min(slotFrame.height * HEADWORD_HEIGHT_FRACTION, isTablet ? 72 : 44)}
          maxFontSizeMultiplier={1}
          isCentered
        />
        <AppText
          variant={isTablet ? 'lead' : phoneMeaningVariant}
          maxFontSizeMultiplier={isCompactHeight ? 1 : 1.2}
          isCentered
        >
          {word.meaning[language]}
        </AppText>
        <View style={styles.grip}>
          <GripHorizontal size={18} color={palette.textMuted} />
        </View>
      </BarkPanel>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { position: 'absolute', zIndex: 1 },
  panel: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    boxShadow: `0 8px 16px -8px ${palette.scrim}`,
  },
  grip: { position: 'absolute', bottom: 0, left: 0, right: 0, alignItems: 'center' },
}));
