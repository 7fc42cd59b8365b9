import { type ReactElement, useEffect } from 'react';

import { Confetti } from '@/components/ui/motion/Confetti';
import { useFeedback } from '@/hooks/useFeedback';

/** Marks a new level or a finished chapter with confetti, a sound and a haptic when it mounts. */
export function Celebration(): ReactElement {
  const playFeedback = useFeedback();
  useEffect(() => {
    playFeedback('celebration');
  }, [playFeedback]);
  return <Confetti />;
}
