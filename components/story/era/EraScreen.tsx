import type { ReactElement } from 'react';

import { LockedScreen } from '@/components/story/LockedScreen';
import { useEraStep } from '@/hooks/story/useEraStep';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId } from '@/lib/corpus/types';

import { LandscapeEraView } from './LandscapeEraView';
import { PortraitEraView } from './PortraitEraView';

interface EraScreenProps {
  eraId: EraId;
}

/** The chapter list of one era. */
export function EraScreen({ eraId }: EraScreenProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const era = useCorpus().getEra(eraId);
  const { status } = useEraStep(era);
  const isReadable = useIsReadable(status);
  if (!isReadable) {
    return <LockedScreen entry={era} />;
  }
  return isLandscape ? <LandscapeEraView era={era} /> : <PortraitEraView era={era} />;
}
