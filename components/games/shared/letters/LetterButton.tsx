import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useFeedback } from '@/hooks/useFeedback';

import { getCellFrame, type LetterGrid } from './letter-grid';

interface LetterButtonProps {
  grid: LetterGrid;
  index: number;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  testID: string;
  children: ReactNode;
}

/** The touch target of one grid cell. It extends to the middle of the gaps around the cell. */
export function LetterButton({
  grid,
  index,
  label,
  isDisabled,
  onPress,
  ...touchableProps
}: LetterButtonProps): ReactElement {
  const playFeedback = useFeedback();
  const isLetterOnly = label.length === 1;
  return (
    <Touchable
      aria-label={label}
      accessibilityLanguage={isLetterOnly ? 'ru' : undefined}
      disabled={isDisabled}
      hitSlop={grid.gap / 2}
      pressedScale={0.9}
      onPress={() => {
        playFeedback('selection');
        onPress();
      }}
      style={[styles.cell, getCellFrame(grid, index)]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
