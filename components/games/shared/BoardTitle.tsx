import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useWindowClass } from '@/hooks/useWindowClass';

interface BoardTitleProps {
  text: string;
  isCentered?: boolean;
}

/** States a board's task. Its text scale is capped, because a drag board does not scroll. */
export function BoardTitle({ text, isCentered }: BoardTitleProps): ReactElement {
  const { isTablet, isCompactHeight } = useWindowClass();
  const phoneVariant = isCompactHeight ? 'subheading' : 'heading';
  return (
    <AppText
      role="heading"
      variant={isTablet ? 'title' : phoneVariant}
      maxFontSizeMultiplier={isCompactHeight ? 1 : 1.2}
      isCentered={isCentered}
    >
      {text}
    </AppText>
  );
}
