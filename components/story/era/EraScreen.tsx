import { type ReactElement, useState } from 'react';

import { openChapter } from '@/components/navigation/routes';
import { LockedScreen } from '@/components/story/LockedScreen';
import { LockedSheet } from '@/components/story/LockedSheet';
import { useEraStep } from '@/hooks/story/useEraStep';
import { useIsReadable } from '@/hooks/story/useIsReadable';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Chapter, EraId } from '@/lib/corpus/types';

import { LandscapeEraView } from './LandscapeEraView';
import { PortraitEraView } from './PortraitEraView';

interface EraScreenProps {
  eraId: EraId;
}

/** An era's chapter list. It owns the locked chapter's sheet, because a rotation remounts the list. */
export function EraScreen({ eraId }: EraScreenProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const era = useCorpus().getEra(eraId);
  const { status } = useEraStep(era);
  const isReadable = useIsReadable(status);
  const [lockedChapter, setLockedChapter] = useState<Chapter | null>(null);
  if (!isReadable) {
    return <LockedScreen entry={era} onOpenChapter={openChapter} />;
  }
  const EraView = isLandscape ? LandscapeEraView : PortraitEraView;
  return (
    <>
      <EraView era={era} onLockedPress={setLockedChapter} />
      {lockedChapter && (
        <LockedSheet entry={lockedChapter} onClose={() => setLockedChapter(null)} />
      )}
    </>
  );
}
