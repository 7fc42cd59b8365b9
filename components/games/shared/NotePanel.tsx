import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarkPanel } from '@/components/ui/BarkPanel';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass, type WindowClass } from '@/hooks/useWindowClass';
import type { RoundAnswer } from '@/lib/games/types';

import { AnswerNote, type AnswerNoteLayout } from './AnswerNote';

interface NotePanelProps {
  answer?: RoundAnswer;
  /** Fills the free height of a column beside the board. */
  isExpanded?: boolean;
  /** Shown while there is no `answer`. */
  children: ReactNode;
}

function selectLayout(
  { isTablet, isLandscape, isCompactHeight }: WindowClass,
  isExpanded: boolean,
): AnswerNoteLayout {
  if (isExpanded) {
    return isTablet ? 'column' : 'wideRow';
  }
  if (isTablet && !isLandscape) {
    return 'wideRow';
  }
  return isCompactHeight ? 'line' : 'row';
}

/** Holds a board's inline feedback. Its height is fixed, so that an answer never moves the board. */
export function NotePanel({ answer, isExpanded = false, children }: NotePanelProps): ReactElement {
  const layout = selectLayout(useWindowClass(), isExpanded);
  return (
    <BarkPanel style={[styles.panel, styles[layout], isExpanded && styles.expanded]}>
      {answer ? <AnswerNote answer={answer} layout={layout} /> : children}
    </BarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  line: { height: 56 },
  row: { height: 104 },
  wideRow: { height: 128, paddingHorizontal: SPACING.lg },
  column: { paddingHorizontal: SPACING.xxl },
  expanded: { flex: 1 },
});
