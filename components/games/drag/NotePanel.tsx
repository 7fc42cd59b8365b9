import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarkPanel } from '@/components/ui/BarkPanel';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass, type WindowClass } from '@/hooks/useWindowClass';
import type { RoundAnswer } from '@/lib/games/types';

import { AnswerNote, type AnswerNoteLayout } from './AnswerNote';

interface NotePanelProps {
  answer: RoundAnswer | undefined;
  /** Fills the free height of a column beside the board. */
  isExpanded?: boolean;
  /** Shown while there is no `answer`. */
  children: ReactNode;
}

function selectLayout(
  { isTablet, isCompactHeight }: WindowClass,
  isExpanded: boolean,
): AnswerNoteLayout {
  if (isTablet) {
    return isExpanded ? 'column' : 'wideRow';
  }
  if (isExpanded) {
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
  panel: { justifyContent: 'center', padding: SPACING.md },
  line: { height: 56, paddingVertical: SPACING.sm },
  row: { height: 112 },
  wideRow: { height: 140, paddingHorizontal: SPACING.lg },
  column: { paddingHorizontal: SPACING.xxl },
  expanded: { flex: 1 },
});
