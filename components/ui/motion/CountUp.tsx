import { type ReactElement, useEffect, useState } from 'react';

import { LONG_DURATION_MS } from '@/constants/motion';
import { useAppearance } from '@/hooks/useAppearance';

interface CountUpProps {
  value: number;
}

const STEP_COUNT = 20;

/** Text content that counts from 0 to `value` when it mounts. It must be inside a Text. */
export function CountUp({ value }: CountUpProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);
  const isCounting = step < STEP_COUNT;

  useEffect(() => {
    if (!isCounting) {
      return;
    }
    const interval = setInterval(
      () => setStep((previous) => Math.min(previous + 1, STEP_COUNT)),
      LONG_DURATION_MS / STEP_COUNT,
    );
    return () => clearInterval(interval);
  }, [isCounting]);

  return <>{Math.round((value * step) / STEP_COUNT)}</>;
}
