import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { DragMotion } from '@/hooks/games/useBoardDrag';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { ConnectBoard } from '@/lib/games/connect';
import type { Point, Size } from '@/lib/geometry';

import { createCurvePath, getCardLayout, type ConnectColumn } from './connect-layout';
import { CorrectionLines } from './CorrectionLines';
import { DraggedLine } from './DraggedLine';

interface ConnectLinesProps {
  board: ConnectBoard;
  size: Size;
  motion: DragMotion;
  /** The port of each card by index, or `null` if the card is answered. */
  unansweredPorts: (Point | null)[];
}

/** Draws the line of every answer and the line under the finger. */
export function ConnectLines({
  board,
  size,
  motion,
  unansweredPorts,
}: ConnectLinesProps): ReactElement {
  const palette = usePalette();
  const corpus = useCorpus();
  const getPort = (column: ConnectColumn, wordId: string): Point =>
    getCardLayout(board, size, column, corpus.getWord(wordId)).port;
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <G strokeWidth={4} strokeLinecap="round">
          {board.connections.map(({ wordId, meaningWordId }) =>
            wordId === meaningWordId ? (
              <Path
                key={wordId}
                d={createCurvePath(getPort('word', wordId), getPort('meaning', wordId))}
                fill="none"
                stroke={palette.primary}
              />
            ) : (
              <CorrectionLines
                key={wordId}
                wordPort={getPort('word', wordId)}
                chosenPort={getPort('meaning', meaningWordId)}
                correctPort={getPort('meaning', wordId)}
              />
            ),
          )}
          <DraggedLine motion={motion} unansweredPorts={unansweredPorts} />
        </G>
      </Svg>
    </View>
  );
}
