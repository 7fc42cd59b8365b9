import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openChapter } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Pictogram } from '@/components/ui/Pictogram';
import { SPACING } from '@/constants/dimensions';
import { useCurrentChapter } from '@/hooks/story/useCurrentChapter';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { usePalette } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import type { Chapter, Era } from '@/lib/corpus/types';

import { ChapterLabel } from './ChapterLabel';

interface LockedSheetProps {
  entry: Era | Chapter;
  onClose: () => void;
}

/** States what unlocks `entry` and offers the current chapter. */
export function LockedSheet({ entry, onClose }: LockedSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const unlockHint = useUnlockHint(entry);
  const currentChapter = useCurrentChapter();
  if (!currentChapter) {
    return null;
  }

  const openCurrentChapter = (): void => {
    onClose();
    openChapter(currentChapter.id);
  };

  return (
    <Sheet
      title={entry.title[language]}
      onClose={onClose}
      footer={<Button label={t('story.locked.toCurrentChapter')} onPress={openCurrentChapter} />}
    >
      <BarkPanel style={styles.panel}>
        <Pictogram name="padlock" size={44} color={palette.rewardText} />
        <AppText variant="reading" style={styles.hint}>
          {unlockHint}
        </AppText>
      </BarkPanel>
      <ChapterLabel chapter={currentChapter} overline={t('story.locked.currentChapter')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  hint: { flex: 1 },
});
