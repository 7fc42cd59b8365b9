import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCurrentChapter } from '@/hooks/story/useCurrentChapter';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { useLanguage } from '@/hooks/useLanguage';
import type { Chapter, Era } from '@/lib/corpus/types';

interface LockedScreenProps {
  entry: Era | Chapter;
  /** Called with the id of the current chapter. */
  onOpenChapter: (chapterId: string) => void;
}

/** Replaces an open era or chapter once a reset, or leaving dictionary mode, has locked it. */
export function LockedScreen({ entry, onOpenChapter }: LockedScreenProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const unlockHint = useUnlockHint(entry);
  const currentChapter = useCurrentChapter();
  return (
    <Screen header={<BackButton />}>
      <StateView pictogram="padlock" title={entry.title[language]} message={unlockHint}>
        {currentChapter && (
          <Button
            label={t('story.locked.toCurrentChapter')}
            onPress={() => onOpenChapter(currentChapter.id)}
          />
        )}
      </StateView>
    </Screen>
  );
}
