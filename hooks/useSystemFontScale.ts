import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { useServices } from './useServices';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Tracks the system text size. Components read it from `useAppearance`. */
export function useSystemFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, useServices().accessibility.getFontScale);
}
