import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import { formatEraYears } from '@/lib/corpus/era-years';
import type { EraId } from '@/lib/corpus/types';

interface EraCaptionProps {
  eraId: EraId;
}

/** An era's title above its years. */
export function EraCaption({ eraId }: EraCaptionProps): ReactElement {
  const language = useLanguage();
  const { isTablet, isCompactHeight } = useWindowClass();
  const era = useCorpus().getEra(eraId);
  const maxFontScale = isCompactHeight ? 1 : 1.2;
  return (
    <>
      <AppText variant={isTablet ? 'title' : 'subheading'} maxFontSizeMultiplier={maxFontScale}>
        {era.title[language]}
      </AppText>
      <AppText
        variant={isTablet ? 'body' : 'caption'}
        color="textMuted"
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatEraYears(era)}
      </AppText>
    </>
  );
}
