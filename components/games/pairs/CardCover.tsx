import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { EDGE_HEIGHT_DP, RADIUS } from '@/constants/dimensions';
import type { Size } from '@/lib/geometry';

interface CardCoverProps {
  size: Size;
}

/** The artwork is the same in both themes. */
const COLORS = { fill: '#2B66B0', edge: '#1C477E', frame: '#FFFFFF59', ornament: '#F6D98A' };

/** The side that a face-down card shows: a gold triquetra on blue. */
export function CardCover({ size }: CardCoverProps): ReactElement {
  const ornamentSize = Math.round(Math.min(size.width, size.height) * 0.52);
  return (
    <View style={styles.cover}>
      <View style={styles.frame}>
        <Svg width={ornamentSize} height={ornamentSize} viewBox="-26 -30 52 52" fill="none">
          <Circle r={15} stroke={COLORS.ornament} strokeWidth={1.2} opacity={0.55} />
          <Path
            d="M0-26A23.5 23.5 0 0 1-22.5 13A23.5 23.5 0 0 1 22.5 13A23.5 23.5 0 0 1 0-26z"
            stroke={COLORS.ornament}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    padding: 5,
    borderRadius: RADIUS.button,
    borderBottomWidth: EDGE_HEIGHT_DP,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.fill,
  },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    borderWidth: 1,
    borderColor: COLORS.frame,
  },
});
