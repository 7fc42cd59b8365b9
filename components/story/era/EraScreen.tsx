import type { ReactElement } from 'react';

import { LockedScreen } from '@/components/story/LockedScreen';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useCorpus, useProgress } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId } from '@/lib/corpus/types';
import { getEraStep } from '@/lib/story/story-progress';

import { LandscapeEraView } from './LandscapeEraView';
import { PortraitEraView } from './PortraitEraView';

interface EraScreenProps {
  eraId: EraId;
}

/** The chapter list of one era. */
export function EraScreen({ eraId }: EraScreenProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const corpus = useCorpus();
  const era = corpus.getEra(eraId);
  const status = useProgress((progress) => getEraStep(corpus, progress.chapters, era).status);
  const isReadable = useIsReadable(status);
  if (!isReadable) {
    return <LockedScreen entry={era} />;
  }
  return isLandscape ? <LandscapeEraView era={era} /> : <PortraitEraView era={era} />;
}
