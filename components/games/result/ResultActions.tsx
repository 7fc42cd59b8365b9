import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/dimensions';
import { usePromptSize } from '@/hooks/games/usePromptSize';
import { usePoolContext } from '@/hooks/usePoolContext';
import { useToday } from '@/hooks/useToday';
import type { SessionSummary } from '@/lib/games/session-summary';
import { canPlayRequest, type SessionRequest } from '@/lib/games/word-selection';

export interface ResultActionsProps {
  summary: SessionSummary;
  request: SessionRequest;
  /** The chapter completed by this session, or by an earlier one that it replays. */
  unrevealedChapterId?: string;
  onStartSession: (request: SessionRequest) => void;
}

function useStoryButton({
  summary: { nextQuestId },
  unrevealedChapterId,
  onStartSession,
}: ResultActionsProps): ButtonProps | null {
  const { t } = useTranslation();
  if (unrevealedChapterId) {
    return {
      label: t('result.revealWords'),
      onPress: () => router.replace(`/chapter-complete/${unrevealedChapterId}`),
    };
  }
  if (nextQuestId) {
    return {
      label: t('result.nextQuest'),
      onPress: () => onStartSession({ origin: 'quest', questId: nextQuestId }),
    };
  }
  return null;
}

/** Back, Replay while `request` has enough words, and the story's next step if there is one. */
export function ResultActions(props: ResultActionsProps): ReactElement {
  const { request, onStartSession } = props;
  const { t } = useTranslation();
  const storyButton = useStoryButton(props);
  const isCompact = usePromptSize() === 'small';
  const canReplay = canPlayRequest(request, { ...usePoolContext(), today: useToday() });
  const backButton = { label: t('common.back'), onPress: () => router.back() };
  const replayButton = {
    label: t(request.origin === 'review' ? 'result.keepReviewing' : 'result.replay'),
    onPress: () => onStartSession(request),
  };

  if (storyButton && isCompact) {
    return (
      <View style={styles.compactRow}>
        <BackButton hasSurface />
        <IconButton icon={RotateCcw} hasSurface {...replayButton} />
        <Button isCompact style={styles.compactButton} {...storyButton} />
      </View>
    );
  }
  const buttons = [backButton, canReplay ? replayButton : null, storyButton].filter(
    (button) => button !== null,
  );
  return (
    <ButtonRow
      buttons={buttons.map((button) => ({
        ...button,
        variant: button === buttons.at(-1) ? 'primary' : 'secondary',
      }))}
    />
  );
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactButton: { flex: 1 },
});
