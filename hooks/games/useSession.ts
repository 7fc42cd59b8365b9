import { useEffect, useState } from 'react';

import { useProgressStore } from '@/hooks/useProgress';
import { useServices } from '@/hooks/useServices';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { SessionRequest } from '@/lib/games/word-selection';
import { createSessionStore, type SessionStore } from '@/store/session-store';

/**
 * Starts one session that lasts as long as the calling component, so rotation and theme changes
 * keep its boards. Returns `null` if `request` has too few usable words.
 */
export function useSession(request: SessionRequest): SessionStore | null {
  const services = useServices();
  const progressStore = useProgressStore();
  const { isTablet } = useWindowClass();
  const [store] = useState(() => createSessionStore(services, progressStore, request, isTablet));
  useEffect(() => {
    void store?.getState().startSession();
  }, [store]);
  return store;
}
