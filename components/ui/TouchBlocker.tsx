import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import { useHasElapsed } from '@/hooks/useHasElapsed';

/**
 * Covers its parent just after mounting and absorbs the second touch of a double tap. Remount it
 * with a `key` whenever a tap replaces what is under the finger.
 */
export function TouchBlocker(): ReactElement | null {
  const hasExpired = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return hasExpired ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
