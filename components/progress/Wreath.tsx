import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Pictogram } from '@/components/ui/Pictogram';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';

interface WreathProps {
  value: string;
  caption: string;
}

/** The headline figure of a summary, inside a laurel wreath. */
export function Wreath({ value, caption }: WreathProps): ReactElement {
  const palette = usePalette();
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneSize = isCompactHeight ? 132 : 168;
  const size = isTablet ? 232 : phoneSize;
  const fontSize = size * Math.min(value.length > 2 ? 0.19 : 0.24, 0.72 / value.length);
  return (
    <Entrance effect="zoom" accessible aria-label={`${value} ${caption}`} style={styles.wreath}>
      <Pictogram name="laurels" size={size} color={palette.reward} />
      <View style={styles.center}>
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {value}
        </AppText>
        <AppText variant="caption" color="textMuted" allowFontScaling={false}>
          {caption}
        </AppText>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  wreath: { alignSelf: 'center' },
  center: {
    ...StyleSheet.absoluteFill,
    bottom: '8%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
