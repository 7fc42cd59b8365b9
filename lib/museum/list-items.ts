import { ERA_IDS, type EraId } from '@/lib/corpus/types';

import type { Exhibit } from './exhibits';

/** One full-width item of the museum's virtualised list. */
export type MuseumItem =
  | { type: 'hall'; key: string; eraId: EraId }
  | { type: 'tileRow'; key: string; exhibits: Exhibit[] }
  | { type: 'match'; key: string; exhibit: Exhibit };

/** Lists each era that has `exhibits` as a hall header followed by rows of `columnCount` tiles. */
export function createHallItems(exhibits: readonly Exhibit[], columnCount: number): MuseumItem[] {
  return ERA_IDS.flatMap((eraId) => {
    const hallExhibits = exhibits.filter(({ word }) => word.eraId === eraId);
    if (hallExhibits.length === 0) {
      return [];
    }
    const items: MuseumItem[] = [{ type: 'hall', key: eraId, eraId }];
    for (let startIndex = 0; startIndex < hallExhibits.length; startIndex += columnCount) {
      items.push({
        type: 'tileRow',
        key: `${eraId}:${startIndex}`,
        exhibits: hallExhibits.slice(startIndex, startIndex + columnCount),
      });
    }
    return items;
  });
}

/** Lists search matches one per row, without halls, so that their ranking is preserved. */
export function createMatchItems(exhibits: readonly Exhibit[]): MuseumItem[] {
  return exhibits.map((exhibit) => ({ type: 'match', key: exhibit.word.id, exhibit }));
}
