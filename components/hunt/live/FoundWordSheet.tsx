import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { WordMeaningSheet } from '@/components/word/WordMeaningSheet';
import { LONG_DURATION_MS } from '@/constants/motion';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { XP_REWARDS } from '@/lib/progress/xp';

interface FoundWordSheetProps {
  wordId: string;
}

/** Marks a find with a sound and a haptic, then shows its meaning once the card has flown away. */
export function FoundWordSheet({ wordId }: FoundWordSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const word = useCorpus().getWord(wordId);
  const isLastCard = useHunt((state) => state.hunt.status === 'finished');
  const closeMeaning = useHunt((state) => state.closeMeaning);
  const isVisible = useHasElapsed(LONG_DURATION_MS);
  const playFeedback = useFeedback();
  const title = t('hunt.meaning.title', { xp: XP_REWARDS.huntWord });

  useEffect(() => {
    playFeedback('collected');
  }, [playFeedback]);
  useAnnouncement(`${title}. ${word.headword}: ${word.meaning[language]}`);

  if (!isVisible) {
    return null;
  }
  return (
    <WordMeaningSheet
      word={word}
      title={title}
      onClose={closeMeaning}
      footer={
        <Button
          label={t(isLastCard ? 'hunt.meaning.finish' : 'hunt.meaning.continue')}
          onPress={closeMeaning}
        />
      }
    />
  );
}
