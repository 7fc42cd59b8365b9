import type { ReactElement } from 'react';

import { Flip } from '@/components/ui/motion/Flip';
import { Shake } from '@/components/ui/motion/Shake';
import { Touchable } from '@/components/ui/Touchable';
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
  return (
    <Touchable
      testID="pairs-card"
      aria-label={label}
      disabled={!isCardSelectable(status)}
      pressedScale={0.95}
      onPress={onFlip}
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
