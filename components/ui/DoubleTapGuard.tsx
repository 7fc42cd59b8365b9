import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

/** Ignores touches just after mounting, so that the second touch of a double tap hits nothing. */
export function DoubleTapGuard(viewProps: ViewProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View pointerEvents={isBlocking ? 'none' : 'box-none'} {...viewProps} />;
}
