import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MuseumState } from '@/hooks/museum/useMuseumState';
import { useAppearance } from '@/hooks/useAppearance';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { MuseumEntry } from '@/lib/museum/entries';
import { getGridLayout } from '@/lib/museum/grid-layout';
import { createHallItems, createMatchItems, type MuseumItem } from '@/lib/museum/list-items';

import { CollectionNotice } from './CollectionNotice';
import { HiddenMatchesNotice } from './HiddenMatchesNotice';
import { MuseumEmptyState } from './MuseumEmptyState';
import { MuseumListItem } from './MuseumListItem';

interface MuseumListProps {
  museum: MuseumState;
  /** Must have a stable identity, or every keystroke re-renders the tiles. */
  onPressEntry: (entry: MuseumEntry) => void;
}

/** The share of the list's height in which an empty state is centred. */
const EMPTY_STATE_HEIGHT_FRACTION = 0.8;

const getItemKey = (item: MuseumItem): string => item.key;
const getItemType = (item: MuseumItem): string => item.type;

/** The virtualised list: halls of tiles, or ranked rows during a search. */
export function MuseumList({ museum, onPressEntry }: MuseumListProps): ReactElement {
  const { entries, hiddenMatchCount, isSearching, filter, matches, scrollRequest } = museum;
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const { fontScale } = useAppearance();
  const { isTablet, pageMargin } = useWindowClass();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const { width, height } = measuredSize ?? windowSize;
  const { columnCount, tileWidth } = getGridLayout(width - 2 * pageMargin, { isTablet, fontScale });

  const items = useMemo(
    () => (isSearching ? createMatchItems(entries) : createHallItems(entries, columnCount)),
    [isSearching, entries, columnCount],
  );
  const renderItem = useCallback<ListRenderItem<MuseumItem>>(
    ({ item }) => <MuseumListItem item={item} tileWidth={tileWidth} onPressEntry={onPressEntry} />,
    [tileWidth, onPressEntry],
  );

  const listRef = useRef<FlashListRef<MuseumItem>>(null);
  const updateScrollPosition = useEffectEvent(async () => {
    const index = items.findIndex(
      (item) => item.type === 'hall' && item.eraId === scrollRequest?.eraId,
    );
    if (index > 0) {
      // The first call relies on estimated row heights, and the second on the measured ones.
      await listRef.current?.scrollToIndex({ index, animated: false });
      await listRef.current?.scrollToIndex({ index, animated: false });
    } else {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  });
  useEffect(() => void updateScrollPosition(), [filter, matches, scrollRequest]);

  return (
    <View style={[styles.container, { marginHorizontal: -pageMargin }]} onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: pageMargin, paddingBottom: insets.bottom }}
        ListHeaderComponent={entries.length > 0 ? <CollectionNotice entries={entries} /> : null}
        ListEmptyComponent={
          <View style={{ minHeight: height * EMPTY_STATE_HEIGHT_FRACTION }}>
            <MuseumEmptyState museum={museum} />
          </View>
        }
        ListFooterComponent={
          entries.length > 0 && hiddenMatchCount > 0 ? (
            <HiddenMatchesNotice count={hiddenMatchCount} />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
