import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GAME_ICONS } from '@/components/game-launcher/game-icons';
import { openGame, replaceChapter } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import { useQuestSteps } from '@/hooks/story/useQuestSteps';
import { useUnlockHint } from '@/hooks/story/useUnlockHint';
import { usePalette } from '@/hooks/useAppearance';
import { useChapterStatus } from '@/hooks/useChapterStatus';
import { useCorpus } from '@/hooks/useProgress';
import { useReturnToEraMap } from '@/hooks/useReturnToEraMap';
import type { Chapter } from '@/lib/corpus/types';
import { findNextChapter } from '@/lib/story/story-order';

interface ChapterActionProps {
  chapter: Chapter;
}

function DictionaryModeNotice({ chapter }: ChapterActionProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const unlockHint = useUnlockHint(chapter);
  return (
    <Card accessible style={styles.notice}>
      <BookOpen size={24} color={palette.rewardText} />
      <View style={styles.noticeTexts}>
        <AppText variant="captionBold" maxFontSizeMultiplier={1.3}>
          {t('story.locked.dictionaryMode')}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {unlockHint}
        </AppText>
      </View>
    </Card>
  );
}

/** The chapter's main button: its current quest or, once it is done, the next chapter. */
export function ChapterAction({ chapter }: ChapterActionProps): ReactElement {
  const { t } = useTranslation();
  const returnToEraMap = useReturnToEraMap();
  const status = useChapterStatus(chapter.id);
  const { steps, currentQuest } = useQuestSteps(chapter);
  const nextChapter = findNextChapter(useCorpus(), chapter);

  if (status === 'locked') {
    return <DictionaryModeNotice chapter={chapter} />;
  }
  if (currentQuest) {
    return (
      <Button
        label={t('story.chapter.questNumber', {
          order: currentQuest.order,
          questCount: steps.length,
        })}
        icon={GAME_ICONS[currentQuest.gameType]}
        onPress={() => openGame({ origin: 'quest', questId: currentQuest.id })}
      />
    );
  }
  return nextChapter ? (
    <Button label={t('story.nextChapter')} onPress={() => replaceChapter(nextChapter.id)} />
  ) : (
    <Button label={t('story.toMap')} onPress={returnToEraMap} />
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  noticeTexts: { flex: 1 },
});
