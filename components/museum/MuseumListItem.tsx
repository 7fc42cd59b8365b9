import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibit } from '@/lib/museum/exhibits';
import { TILE_GAP_DP } from '@/lib/museum/grid-layout';
import type { MuseumItem } from '@/lib/museum/list-items';

import { ExhibitTile } from './ExhibitTile';
import { HallHeader } from './HallHeader';
import { MatchRow } from './MatchRow';

interface MuseumListItemProps {
  item: MuseumItem;
  tileWidth: number;
  onPressExhibit: (exhibit: Exhibit) => void;
}

export function MuseumListItem({
  item,
  tileWidth,
  onPressExhibit,
}: MuseumListItemProps): ReactElement {
  return (
    <View style={[styles.item, item.type === 'tileRow' && styles.tileRow]}>
      {item.type === 'hall' && <HallHeader eraId={item.eraId} />}
      {item.type === 'match' && <MatchRow {...item.exhibit} onPress={onPressExhibit} />}
      {item.type === 'tileRow' &&
        // Keyed by column, so that a recycled row updates its tiles instead of remounting them.
        item.exhibits.map((exhibit, columnIndex) => (
          <ExhibitTile key={columnIndex} {...exhibit} width={tileWidth} onPress={onPressExhibit} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: TILE_GAP_DP },
  tileRow: { flexDirection: 'row', gap: TILE_GAP_DP },
});
