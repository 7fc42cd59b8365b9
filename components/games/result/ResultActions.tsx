import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { SessionSummary } from '@/lib/games/session-summary';
import type { SessionRequest } from '@/lib/games/word-selection';

export interface ResultActionsProps {
  summary: SessionSummary;
  request: SessionRequest;
  onStartSession: (request: SessionRequest) => void;
}

/** Back and Replay, followed by the story's next step if the session was a quest that has one. */
export function ResultActions({
  summary,
  request,
  onStartSession,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { completedChapterId, nextQuestId } = summary;
  const buttons: ButtonProps[] = [
    { label: t('common.back'), onPress: () => router.back() },
    { label: t('result.replay'), onPress: () => onStartSession(request) },
  ];
  if (completedChapterId) {
    buttons.push({
      label: t('result.revealWords'),
      onPress: () => router.replace(`/chapter-complete/${completedChapterId}`),
    });
  } else if (nextQuestId) {
    buttons.push({
      label: t('result.nextQuest'),
      onPress: () => onStartSession({ origin: 'quest', questId: nextQuestId }),
    });
  }
  return (
    <ButtonRow
      buttons={buttons.map((button) => ({
        ...button,
        variant: button === buttons.at(-1) ? 'primary' : 'secondary',
      }))}
    />
  );
}
