import type { ViewStyle } from 'react-native';

/** Returns the shape of a view that is `width` dp wide and has a semicircular top. */
export function createArchStyle(width: number, bottomRadius: number): ViewStyle {
  return {
    width,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
}
