import { updateSettings } from '@/lib/progress/profile-rules';
import type { Settings } from '@/lib/progress/types';

import { useCommitChange, useProgress } from './useProgress';

/** Returns the stored value of the setting `key`, and a function that stores a new one. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const commitChange = useCommitChange();
  const storedValue = useProgress(({ profile }) => profile[key]);
  const saveValue = (value: Settings[Key]): void => {
    void commitChange((progress) => updateSettings(progress, { [key]: value }));
  };
  return [storedValue, saveValue];
}
