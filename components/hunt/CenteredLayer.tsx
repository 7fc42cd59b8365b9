import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Covers its parent and centres its children. By default it ignores touches. */
export function CenteredLayer(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View pointerEvents="none" style={styles.layer} {...viewProps} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
