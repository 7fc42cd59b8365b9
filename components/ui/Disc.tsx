import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface DiscProps {
  size: number;
  color: string;
  /** Adds a dotted ring of this colour around the disc, outside `size`. */
  ringColor?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const RING_OFFSET_DP = 7;
const DOT_SIZE_DP = 2;
const DOT_PITCH_DP = 5;

/** A filled circle with centred content. */
export function Disc({ size, color, ringColor, style, children }: DiscProps): ReactElement {
  const discStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
  if (ringColor === undefined) {
    return <View style={[styles.centered, discStyle, style]}>{children}</View>;
  }
  const outerSize = size + 2 * RING_OFFSET_DP;
  const radius = (outerSize - DOT_SIZE_DP) / 2;
  const circumference = 2 * Math.PI * radius;
  const pitch = circumference / Math.round(circumference / DOT_PITCH_DP);
  return (
    <View style={[styles.centered, { width: outerSize, height: outerSize }, style]}>
      <Svg aria-hidden width={outerSize} height={outerSize} style={StyleSheet.absoluteFill}>
        <Circle
          cx="50%"
          cy="50%"
          r={radius}
          fill="none"
          stroke={ringColor}
          strokeWidth={DOT_SIZE_DP}
          strokeLinecap="round"
          strokeDasharray={[0.1, pitch - 0.1]}
        />
      </Svg>
      <View style={[styles.centered, discStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
