import { useCommitChange, useProgress } from '@/hooks/useProgress';
import { updateSettings } from '@/lib/progress/profile-rules';

interface DictionaryMode {
  isDictionaryMode: boolean;
  setDictionaryMode: (isDictionaryMode: boolean) => void;
}

export function useDictionaryMode(): DictionaryMode {
  const commitChange = useCommitChange();
  return {
    isDictionaryMode: useProgress(({ profile }) => profile.isDictionaryMode),
    setDictionaryMode: (isDictionaryMode) =>
      void commitChange((progress) => updateSettings(progress, { isDictionaryMode })),
  };
}
