import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';

/** Tracks whether VoiceOver or TalkBack is on. */
export function useIsScreenReaderEnabled(): boolean {
  const { isScreenReaderEnabled } = useServices().accessibility;
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, [isScreenReaderEnabled]);
  return isEnabled;
}
