import type { ReactElement } from 'react';

import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { useLanguage } from '@/hooks/useLanguage';
import type { Chapter, Era } from '@/lib/corpus/types';

interface LockedScreenProps {
  entry: Era | Chapter;
}

/** Replaces an open era or chapter once a reset, or leaving dictionary mode, has locked it. */
export function LockedScreen({ entry }: LockedScreenProps): ReactElement {
  const language = useLanguage();
  const unlockHint = useUnlockHint(entry);
  return (
    <Screen header={<BackButton />}>
      <StateView pictogram="padlock" title={entry.title[language]} message={unlockHint} />
    </Screen>
  );
}
