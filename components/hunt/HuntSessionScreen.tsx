import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { HuntStoreContext, useNewHunt } from '@/hooks/hunt/useHuntStore';
import type { HuntRequest } from '@/lib/hunt/hunt-request';

import { HuntSummary } from './HuntSummary';
import { LiveHunt } from './live/LiveHunt';

interface HuntSessionScreenProps {
  request: HuntRequest;
}

interface HuntProps extends HuntSessionScreenProps {
  onReplay: () => void;
}

function Hunt({ request, onReplay }: HuntProps): ReactElement {
  const store = useNewHunt(request);
  const isSummaryVisible = useStore(store, (state) => state.isSummaryVisible);
  return (
    <HuntStoreContext value={store}>
      {isSummaryVisible ? <HuntSummary onReplay={onReplay} /> : <LiveHunt />}
    </HuntStoreContext>
  );
}

/** Runs the hunt of `request`, its summary and any replay on one route. */
export function HuntSessionScreen({ request }: HuntSessionScreenProps): ReactElement {
  const [huntIndex, setHuntIndex] = useState(0);
  return <Hunt key={huntIndex} request={request} onReplay={() => setHuntIndex(huntIndex + 1)} />;
}
