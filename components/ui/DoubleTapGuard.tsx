import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import { useHasElapsed } from '@/hooks/useHasElapsed';

/** Ignores touches just after mounting, so that the second touch of a double tap hits nothing. */
export function DoubleTapGuard(viewProps: ViewProps): ReactElement {
  const isInteractive = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return (
    <View collapsable={false} pointerEvents={isInteractive ? 'box-none' : 'none'} {...viewProps} />
  );
}
