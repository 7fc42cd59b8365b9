import { useTranslation } from 'react-i18next';

import type { EraId } from '@/lib/corpus/types';

import { useLanguage } from './useLanguage';
import { useCorpus } from './useProgress';

/** Returns the title of `eraId`, or "All eras" if it is `undefined`. */
export function useEraChoiceTitle(eraId: EraId | undefined): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  return eraId ? corpus.getEra(eraId).title[language] : t('common.allEras');
}
