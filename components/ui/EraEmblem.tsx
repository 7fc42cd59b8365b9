import type { ReactElement } from 'react';

import type { EraId } from '@/lib/corpus/types';
import { usePalette } from '@/hooks/useAppearance';

import { Disc } from './Disc';
import { Pictogram } from './Pictogram';

interface EraEmblemProps {
  /** A word or a chapter. */
  entry: { icon: string; eraId: EraId };
  size: number;
  /** Fills the disc with the surface colour, for use on a tinted background. */
  isOnTint?: boolean;
  hasRing?: boolean;
}

/** Shows an entry's icon on a disc, in the colours of its era. */
export function EraEmblem({
  entry,
  size,
  isOnTint = false,
  hasRing = false,
}: EraEmblemProps): ReactElement {
  const palette = usePalette();
  const { foreground, container } = palette.eras[entry.eraId];
  return (
    <Disc
      size={size}
      color={isOnTint ? palette.surface : container}
      ringColor={hasRing ? palette.reward : undefined}
    >
      <Pictogram name={entry.icon} size={Math.round(size * 0.64)} color={foreground} />
    </Disc>
  );
}
