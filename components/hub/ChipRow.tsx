import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';

/** Lays out chips: they wrap on a tablet, and scroll from edge to edge on a phone. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const { isTablet, pageMargin } = useWindowClass();
  if (isTablet) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <View style={{ marginHorizontal: -pageMargin }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollingRow, { paddingHorizontal: pageMargin }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollingRow: { gap: SPACING.sm },
});
