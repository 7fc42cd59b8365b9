import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguage } from '@/hooks/useLanguage';
import type { RoundOutcome } from '@/lib/games/session-summary';

/** Marks each new `outcome` with a sound, a haptic and a screen-reader announcement. */
export function useOutcomeFeedback(outcome: RoundOutcome | undefined): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const playFeedback = useFeedback();
  const verdict = outcome?.isCorrect ? 'correct' : 'wrong';

  useEffect(() => {
    if (outcome) {
      playFeedback(outcome.isNewlyCollected ? 'collected' : verdict);
    }
  }, [outcome, verdict, playFeedback]);

  useAnnouncement(
    outcome &&
      t(`games.announcement.${verdict}`, {
        headword: outcome.word.headword,
        meaning: outcome.word.meaning[language],
      }),
  );
}
