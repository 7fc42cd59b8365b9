import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/hooks/useWindowClass';

/** One row of chips that scrolls sideways across the page margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const { pageMargin } = useWindowClass();
  return (
    <View style={{ marginHorizontal: -pageMargin }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, { paddingHorizontal: pageMargin }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
