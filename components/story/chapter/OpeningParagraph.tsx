import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAppearance } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { splitInitial } from '@/lib/story/chapter-text';

import { getDropCapitalLayout } from './drop-capital-layout';
import { LinkedText, type LinkedTextProps } from './LinkedText';

/** iOS takes a paragraph's line height from its first character, and an inline View has none. */
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * A paragraph with a drop capital. iOS and Android clip a nested Text to the paragraph's line
 * height, so the capital has its own box and an inline spacer reserves its width.
 */
export function OpeningParagraph({ segments, onWordPress }: LinkedTextProps): ReactElement {
  const { fontScale } = useAppearance();
  const language = useLanguage();
  const { initial, remainingSegments } = splitInitial(segments);
  const { capitalStyle, paragraphStyle, kerning } = getDropCapitalLayout(
    initial,
    language,
    fontScale,
  );
  const [capitalSize, handleCapitalLayout] = useMeasuredSize();
  const spacerWidth = (capitalSize?.width ?? capitalStyle.fontSize) - kerning;
  return (
    <View style={paragraphStyle}>
      <View aria-hidden pointerEvents="none" onLayout={handleCapitalLayout} style={styles.capital}>
        <AppText testID="drop-capital" color="error" allowFontScaling={false} style={capitalStyle}>
          {initial}
        </AppText>
      </View>
      <AppText variant="reading" aria-label={segments.map(({ text }) => text).join('')}>
        {ZERO_WIDTH_SPACE}
        <View style={{ width: spacerWidth, height: 1 }} />
        <LinkedText segments={remainingSegments} onWordPress={onWordPress} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ capital: { position: 'absolute', top: 0, left: 0 } });
