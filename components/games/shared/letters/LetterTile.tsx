import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EDGE_HEIGHT_DP, RADIUS } from '@/constants/dimensions';
import type { ColorToken } from '@/constants/palette';
import { createStyleHook } from '@/hooks/create-style-hook';
import type { Size } from '@/lib/geometry';

import { LetterGlyph } from './LetterGlyph';

export type LetterTileVariant = 'available' | 'placed' | 'correct' | 'wrong' | 'excluded';

interface LetterTileProps {
  letter: string;
  variant: LetterTileVariant;
  size: Size;
  /** Small text under the letter. */
  caption?: string;
}

const MIN_CAPTION_FONT_SIZE = 10;

const LETTER_COLORS: Record<LetterTileVariant, ColorToken> = {
  available: 'onPrimary',
  placed: 'text',
  correct: 'primary',
  wrong: 'error',
  excluded: 'textMuted',
};

/** The face of a key or a tile. It fills its parent, whose dimensions are `size`. */
export function LetterTile({ letter, variant, size, caption }: LetterTileProps): ReactElement {
  const styles = useStyles();
  const fontSize = Math.round(Math.min(size.width * 0.6, size.height * 0.48));
  const captionSize = Math.max(Math.round(fontSize * 0.45), MIN_CAPTION_FONT_SIZE);
  const captionHeight = captionSize * 1.3;
  return (
    <View style={[styles.tile, styles[variant]]}>
      <LetterGlyph letter={letter} fontSize={fontSize} color={LETTER_COLORS[variant]} />
      {caption !== undefined && (
        <AppText
          variant="footnote"
          color={LETTER_COLORS[variant]}
          allowFontScaling={false}
          style={[
            styles.caption,
            { fontSize: captionSize, lineHeight: captionHeight, height: captionHeight },
          ]}
        >
          {caption}
        </AppText>
      )}
      {variant === 'excluded' && <View style={styles.strikethrough} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
    borderBottomWidth: EDGE_HEIGHT_DP,
  },
  available: { backgroundColor: palette.secondary, borderColor: palette.secondaryEdge },
  placed: { backgroundColor: palette.surface, borderColor: palette.panelBorder, borderWidth: 1 },
  correct: {
    backgroundColor: palette.primaryContainer,
    borderColor: palette.primary,
    borderWidth: 1,
  },
  wrong: { backgroundColor: palette.errorContainer, borderColor: palette.error, borderWidth: 1 },
  excluded: { backgroundColor: palette.border, borderBottomWidth: 0 },
  caption: { marginTop: -3 },
  strikethrough: {
    position: 'absolute',
    top: '50%',
    left: '10%',
    width: '80%',
    height: 1.5,
    opacity: 0.5,
    backgroundColor: palette.textMuted,
    transform: [{ rotate: '-45deg' }],
  },
}));
