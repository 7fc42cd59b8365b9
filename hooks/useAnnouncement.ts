import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `message` when it first appears and whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  const { announceMessage } = useServices().accessibility;
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [announceMessage, message]);
}
