import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { formatEraYears } from '@/lib/corpus/era-years';
import { formatPercent } from '@/lib/progress/statistics';
import type { EraStep } from '@/lib/story/story-progress';

/** Returns the screen-reader label of an era's card: title, years, completion and status. */
export function useEraLabel({ era, fraction, status }: EraStep): string {
  const { t } = useTranslation();
  const title = era.title[useLanguage()];
  return [title, formatEraYears(era), formatPercent(fraction), t(`story.statuses.${status}`)].join(
    ', ',
  );
}
