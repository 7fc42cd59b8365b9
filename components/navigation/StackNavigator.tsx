import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppearance, usePalette } from '@/hooks/useAppearance';

/** A stack without native headers: each screen draws its own. */
export function StackNavigator(): ReactElement {
  const { background } = usePalette();
  const { isMotionReduced } = useAppearance();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: background },
      }}
    />
  );
}
