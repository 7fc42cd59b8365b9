import { createContext, useState } from 'react';
import { type ExtractState, useStore } from 'zustand';

import { useProgressStore } from '@/hooks/useProgress';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import type { HuntRequest } from '@/lib/hunt/hunt-request';
import { createHuntStore, type HuntStore } from '@/store/hunt-store';

export const HuntStoreContext = createContext<HuntStore | null>(null);

/** Creates one hunt that lasts as long as the calling component. */
export function useNewHunt(request: HuntRequest): HuntStore {
  const services = useServices();
  const progressStore = useProgressStore();
  const [store] = useState(() => createHuntStore(services, progressStore, request));
  return store;
}

export function useHuntStore(): HuntStore {
  return useRequiredContext(HuntStoreContext, 'HuntStoreContext');
}

/** Subscribes to a part of the hunt. `selector` must return a primitive or a stored object. */
export function useHunt<Selection>(
  selector: (state: ExtractState<HuntStore>) => Selection,
): Selection {
  return useStore(useHuntStore(), selector);
}
