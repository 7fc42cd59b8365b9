import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Limits the back swipe to the screen's edge. Since iOS 26, it can start anywhere by default. */
export function EdgeOnlyBackGesture(): ReactElement {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
