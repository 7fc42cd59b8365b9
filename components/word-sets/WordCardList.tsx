import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getColumnCount } from '@/components/ui/Grid';
import { useAppearance } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';

import { WORD_CARD_MARGIN_DP } from './WordCard';

interface WordCardListProps extends Pick<
  FlashListProps<Word>,
  'data' | 'renderItem' | 'ListHeaderComponent'
> {
  ref?: Ref<FlashListRef<Word>>;
}

const MIN_COLUMN_WIDTH_DP = 360;
const MAX_COLUMN_COUNT = 3;

/** A virtualised grid of `WordCard` items, for a `Screen` that does not scroll. */
export function WordCardList(listProps: WordCardListProps): ReactElement {
  const { width } = useWindowDimensions();
  const { pageMargin } = useWindowClass();
  const { fontScale } = useAppearance();
  return (
    // The list extends over the page margins, so its scroll indicator does not cover the cards.
    <View style={[styles.container, { marginHorizontal: -pageMargin }]}>
      <FlashList
        numColumns={getColumnCount(width, MIN_COLUMN_WIDTH_DP * fontScale, MAX_COLUMN_COUNT)}
        keyExtractor={(word) => word.id}
        contentContainerStyle={{ paddingHorizontal: pageMargin - WORD_CARD_MARGIN_DP }}
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: WORD_CARD_MARGIN_DP, paddingBottom: WORD_CARD_MARGIN_DP },
});
