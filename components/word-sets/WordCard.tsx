import type { ComponentProps, ReactElement } from 'react';

import { WordRow } from '@/components/word/WordRow';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

export const WORD_CARD_MARGIN_DP = SPACING.xs;

/** A `WordRow` framed as an item of `WordCardList`. `aria-checked` highlights its border. */
export function WordCard(rowProps: Omit<ComponentProps<typeof WordRow>, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <WordRow style={[styles.card, rowProps['aria-checked'] && styles.checked]} {...rowProps} />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexGrow: 1,
    margin: WORD_CARD_MARGIN_DP,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.primary },
}));
