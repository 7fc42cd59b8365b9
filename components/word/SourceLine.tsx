import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';

interface SourceLineProps {
  sourceId: string;
  isCentered?: boolean;
}

/** Attributes a citation: author if known, title and century. */
export function SourceLine({ sourceId, isCentered }: SourceLineProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { author, title, centuryLabel } = useCorpus().getSource(sourceId);
  const parts = [
    author?.[language],
    t('common.quoted', { text: title[language] }),
    centuryLabel[language],
  ];
  return (
    <AppText variant="captionBold" color="rewardText" isCentered={isCentered}>
      {parts.filter(Boolean).join(', ')}
    </AppText>
  );
}
