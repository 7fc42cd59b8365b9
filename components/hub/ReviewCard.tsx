import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openGame } from '@/components/navigation/routes';
import { ActionPanel } from '@/components/ui/ActionPanel';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { summarizeReviews } from '@/lib/review/review-summary';

interface ReviewCardProps {
  /** The action offered before any word has been practised. */
  onStartQuiz: () => void;
}

export function ReviewCard({ onStartQuiz }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const wordProgress = useProgress((progress) => progress.words);
  const summary = summarizeReviews(useCorpus().words, wordProgress, useToday());

  switch (summary.status) {
    case 'due':
      return (
        <ActionPanel
          pictogram="sands-of-time"
          title={t('hub.review.due.title')}
          message={t('hub.review.due.message', { count: summary.wordCount })}
          action={{
            label: t('hub.review.due.action'),
            onPress: () => openGame({ origin: 'review' }),
          }}
        />
      );
    case 'scheduled': {
      const words = t('common.wordCount', { count: summary.wordCount });
      return (
        <ActionPanel
          pictogram="laurels"
          title={t('hub.review.scheduled.title')}
          message={
            summary.dayCount === 1
              ? t('hub.review.scheduled.tomorrow', { words })
              : t('hub.review.scheduled.inDays', { words, count: summary.dayCount })
          }
        />
      );
    }
    case 'empty':
      return (
        <ActionPanel
          pictogram="quill-ink"
          title={t('hub.review.empty.title')}
          message={t('hub.review.empty.message')}
          action={{ label: t('hub.review.empty.action'), onPress: onStartQuiz }}
        />
      );
  }
}
