import { useRef, type ReactElement } from 'react';

import { Flip } from '@/components/ui/motion/Flip';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import { useFeedback } from '@/hooks/useFeedback';
import { isCardSelectable } from '@/lib/games/pairs';

import { CardCover } from './CardCover';
import { PairsCardFace, type PairsCardFaceProps } from './PairsCardFace';

interface PairsCardViewProps extends PairsCardFaceProps {
  label: string;
  onFlip: () => void;
}

export function PairsCardView({
  card,
  status,
  size,
  label,
  onFlip,
}: PairsCardViewProps): ReactElement {
  const playFeedback = useFeedback();
  const lastFlipTimeMs = useRef(0);

  function handlePress(): void {
    // The second touch of a double tap would dismiss the mismatch before it could be read.
    if (status === 'mismatched' && Date.now() - lastFlipTimeMs.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastFlipTimeMs.current = Date.now();
    playFeedback('selection');
    onFlip();
  }

  return (
    <Touchable
      testID="pairs-card"
      aria-label={label}
      disabled={!isCardSelectable(status)}
      pressedScale={0.95}
      onPress={handlePress}
    >
      <Shake errorCount={Number(status === 'mismatched')} pointerEvents="none">
        <Flip
          isFlipped={status !== 'hidden'}
          front={<CardCover size={size} />}
          back={<PairsCardFace card={card} status={status} size={size} />}
          style={size}
        />
      </Shake>
    </Touchable>
  );
}
