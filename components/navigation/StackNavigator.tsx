import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppearance } from '@/hooks/useAppearance';

/** A stack without native headers: each screen draws its own. */
export function StackNavigator(): ReactElement {
  const { isMotionReduced } = useAppearance();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    />
  );
}
