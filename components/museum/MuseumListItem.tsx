import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MuseumEntry } from '@/lib/museum/entries';
import { TILE_GAP_DP } from '@/lib/museum/grid-layout';
import type { MuseumItem } from '@/lib/museum/list-items';

import { EntryTile } from './EntryTile';
import { HallHeader } from './HallHeader';
import { MatchRow } from './MatchRow';

interface MuseumListItemProps {
  item: MuseumItem;
  tileWidth: number;
  onPressEntry: (entry: MuseumEntry) => void;
}

export function MuseumListItem({
  item,
  tileWidth,
  onPressEntry,
}: MuseumListItemProps): ReactElement {
  return (
    <View style={[styles.item, item.type === 'tileRow' && styles.tileRow]}>
      {item.type === 'hall' && <HallHeader eraId={item.eraId} />}
      {item.type === 'match' && <MatchRow {...item.entry} onPress={onPressEntry} />}
      {item.type === 'tileRow' &&
        // Keyed by column, so that a recycled row updates its tiles instead of remounting them.
        item.entries.map((entry, columnIndex) => (
          <EntryTile key={columnIndex} {...entry} width={tileWidth} onPress={onPressEntry} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: TILE_GAP_DP },
  tileRow: { flexDirection: 'row', gap: TILE_GAP_DP },
});
