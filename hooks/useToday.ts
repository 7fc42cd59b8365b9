import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate } from '@/lib/local-date';

import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60_000;

function subscribeToTime(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the local date, and re-renders when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getNow()));
}
