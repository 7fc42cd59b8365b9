import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { MAX_READING_WIDTH_DP, SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';

interface ListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent'
> {
  title: string;
}

/** A pushed screen that holds one virtualised list at reading width. */
export function ListScreen<Item>({ title, ...listProps }: ListScreenProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const { pageMargin } = useWindowClass();
  return (
    <Screen
      header={<ScreenTitle title={title} hasBackButton />}
      isScrollable={false}
      maxWidth={MAX_READING_WIDTH_DP}
      contentStyle={styles.content}
    >
      <FlashList
        contentContainerStyle={{
          paddingHorizontal: pageMargin,
          paddingBottom: insets.bottom + SPACING.md,
        }}
        {...listProps}
      />
    </Screen>
  );
}

// The list applies the margins itself, so its scroll indicator does not cover the rows.
const styles = StyleSheet.create({ content: { paddingHorizontal: 0, paddingBottom: 0 } });
