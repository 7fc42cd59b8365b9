import { ERA_IDS, type EraId } from '@/lib/corpus/types';

import type { MuseumEntry } from './entries';

/** One full-width item of the museum's virtualised list. */
export type MuseumItem =
  | { type: 'hall'; key: string; eraId: EraId }
  | { type: 'tileRow'; key: string; entries: MuseumEntry[] }
  | { type: 'match'; key: string; entry: MuseumEntry };

/** Lists each era that has `entries` as a hall header followed by rows of `columnCount` tiles. */
export function createHallItems(
  entries: readonly MuseumEntry[],
  columnCount: number,
): MuseumItem[] {
  return ERA_IDS.flatMap((eraId) => {
    const hallEntries = entries.filter(({ word }) => word.eraId === eraId);
    if (hallEntries.length === 0) {
      return [];
    }
    const items: MuseumItem[] = [{ type: 'hall', key: eraId, eraId }];
    for (let startIndex = 0; startIndex < hallEntries.length; startIndex += columnCount) {
      items.push({
        type: 'tileRow',
        key: `${eraId}:${startIndex}`,
        entries: hallEntries.slice(startIndex, startIndex + columnCount),
      });
    }
    return items;
  });
}

/** Lists search matches one per row, without halls, so that their ranking is preserved. */
export function createMatchItems(entries: readonly MuseumEntry[]): MuseumItem[] {
  return entries.map((entry) => ({ type: 'match', key: entry.word.id, entry }));
}
