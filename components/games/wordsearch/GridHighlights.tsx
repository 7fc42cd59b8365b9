import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Entrance } from '@/components/ui/motion/Entrance';
import { RADIUS } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import type { GridSelection } from '@/hooks/games/useGridSelection';
import { usePalette } from '@/hooks/useAppearance';
import type { WordSearchBoard } from '@/lib/games/wordsearch/definition';
import { getCellCenter, snapSelectionEnd } from '@/lib/games/wordsearch/selection';
import { interpolatePoint } from '@/lib/geometry';

import { getCapsuleStyle } from './wordsearch-layout';

interface GridHighlightsProps {
  board: WordSearchBoard;
  cellSize: number;
  selection: GridSelection;
}

const FILL_OPACITY = 0.32;
const IDLE_POINTER = { sourceIndex: 0, x: 0, y: 0 };

/** The capsules behind the letters. A found word's is filled; a revealed word's is an outline. */
export function GridHighlights({ board, cellSize, selection }: GridHighlightsProps): ReactElement {
  const styles = useStyles();
  const { primary, reward, eras } = usePalette();
  const foundColors = [primary, reward, eras['twentieth-century'].foreground];
  const gridSize = board.grid.size;
  const { pointer, dragFraction } = selection.motion;

  const draggedStyle = useAnimatedStyle(() => {
    const { sourceIndex, x, y } = pointer.get() ?? IDLE_POINTER;
    const fraction = Math.max(0, dragFraction.get());
    const start = getCellCenter(gridSize, sourceIndex);
    const end = snapSelectionEnd(gridSize, sourceIndex, { x: x / cellSize, y: y / cellSize });
    return {
      ...getCapsuleStyle(start, interpolatePoint(start, end, fraction), cellSize),
      opacity: FILL_OPACITY * fraction,
    };
  });

  const getLineStyle = (cells: number[]): ViewStyle =>
    getCapsuleStyle(
      getCellCenter(gridSize, Math.min(...cells)),
      getCellCenter(gridSize, Math.max(...cells)),
      cellSize,
    );

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {board.answerLines.map((cells, index) => {
        const backgroundColor = foundColors[index % foundColors.length];
        const appearance = board.answers[index]?.isCorrect
          ? { backgroundColor, opacity: FILL_OPACITY }
          : styles.revealed;
        return (
          <Entrance key={index} effect="fade" style={StyleSheet.absoluteFill}>
            <View style={[styles.capsule, appearance, getLineStyle(cells)]} />
          </Entrance>
        );
      })}
      {selection.tappedIndex !== null && (
        <View style={[styles.capsule, styles.selected, getLineStyle([selection.tappedIndex])]} />
      )}
      <Animated.View style={[styles.capsule, styles.selected, draggedStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  capsule: { position: 'absolute', borderRadius: RADIUS.full },
  selected: { backgroundColor: palette.secondary, opacity: FILL_OPACITY },
  revealed: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.error },
}));
