import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { splitInitial } from '@/lib/story/chapter-text';

import { getDropCapitalLayout } from './drop-capital-layout';
import { LinkedText, type LinkedTextProps } from './LinkedText';

/**
 * A paragraph with a drop capital. iOS and Android clip a nested Text to the paragraph's line
 * height, so the capital has its own box and an inline spacer reserves its width.
 */
export function OpeningParagraph({ segments, onWordPress }: LinkedTextProps): ReactElement {
  const { fontScale } = useAppearance();
  const { capitalStyle, paragraphStyle } = getDropCapitalLayout(useLanguage(), fontScale);
  const [capitalSize, handleCapitalLayout] = useMeasuredSize();
  const { initial, remainingSegments } = splitInitial(segments);
  return (
    <View style={paragraphStyle}>
      <View aria-hidden pointerEvents="none" onLayout={handleCapitalLayout} style={styles.capital}>
        <AppText testID="drop-capital" color="error" allowFontScaling={false} style={capitalStyle}>
          {initial}
        </AppText>
      </View>
      <AppText variant="reading" aria-label={segments.map(({ text }) => text).join('')}>
        <View style={{ width: capitalSize?.width ?? capitalStyle.fontSize, height: 1 }} />
        <LinkedText segments={remainingSegments} onWordPress={onWordPress} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ capital: { position: 'absolute', top: 0, left: 0 } });
