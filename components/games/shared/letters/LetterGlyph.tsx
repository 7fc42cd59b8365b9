import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/constants/palette';

interface LetterGlyphProps {
  letter: string;
  fontSize: number;
  color: ColorToken;
}

/** Side of the text box. Android would clip Щ to a narrow cell if the width were not set. */
const BOX_SIZE_EM = 1.35;

/** One capital letter. It is sized to its cell, so it ignores the system text scale. */
export function LetterGlyph({ letter, fontSize, color }: LetterGlyphProps): ReactElement {
  return (
    <AppText
      variant="heading"
      color={color}
      allowFontScaling={false}
      isCentered
      style={{ fontSize, width: fontSize * BOX_SIZE_EM, lineHeight: fontSize * BOX_SIZE_EM }}
    >
      {letter.toUpperCase()}
    </AppText>
  );
}
