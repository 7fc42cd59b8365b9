import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { BoardProps } from '@/components/games/board-props';
import { getItemStatus } from '@/components/games/shared/item-status';
import { useDragOrTaps } from '@/hooks/games/useDragOrTaps';
import { findAnswer } from '@/lib/games/board';
import type { ConnectBoard, Connection } from '@/lib/games/connect';
import { findFrameIndex, type Point, type Size } from '@/lib/geometry';

import { getCardLayout, type CardLayout } from './connect-layout';
import { ConnectCard } from './ConnectCard';
import { ConnectLines } from './ConnectLines';
import { ConnectPort } from './ConnectPort';

interface ConnectCardsProps extends BoardProps<ConnectBoard, Connection> {
  size: Size;
}

/** Extends a card's hit area over its port and the gap between rows. */
const HIT_MARGIN_DP = 14;

function countWrongLines({ connections }: ConnectBoard, { word, column }: CardLayout): number {
  return connections.filter(
    ({ wordId, meaningWordId }) =>
      wordId !== meaningWordId && word.id === (column === 'word' ? wordId : meaningWordId),
  ).length;
}

/** The two columns of cards. A line can be drawn from either column to the other. */
export function ConnectCards({ board, dispatchAction, size }: ConnectCardsProps): ReactElement {
  const cards = [
    ...board.words.map((word) => getCardLayout(board, size, 'word', word)),
    ...board.meaningWords.map((word) => getCardLayout(board, size, 'meaning', word)),
  ];
  // The worklets capture these small arrays, so that no corpus entry is copied to the UI thread.
  const frames = cards.map(({ frame }) => frame);
  const columns = cards.map(({ column }) => column);
  const unansweredIndexes = cards.flatMap(({ word }, index) =>
    findAnswer(board, word) ? [] : [index],
  );

  function canDrop(sourceIndex: number, targetIndex: number): boolean {
    'worklet';
    return columns[sourceIndex] !== columns[targetIndex];
  }

  function findSource(point: Point): number | null {
    'worklet';
    const index = findFrameIndex(frames, point, 0) ?? findFrameIndex(frames, point, HIT_MARGIN_DP);
    return index !== null && unansweredIndexes.includes(index) ? index : null;
  }

  function findTarget(point: Point, sourceIndex: number): number | null {
    'worklet';
    const index = findSource(point);
    return index !== null && canDrop(sourceIndex, index) ? index : null;
  }

  async function connectCards(...indexes: number[]): Promise<void> {
    const [wordCard, meaningCard] = cards.filter((_card, index) => indexes.includes(index));
    if (wordCard && meaningCard) {
      await dispatchAction({ wordId: wordCard.word.id, meaningWordId: meaningCard.word.id });
    }
  }

  const { gesture, drag, motion, tappedIndex, tapItem } = useDragOrTaps({
    canDrop,
    findSource,
    findTarget,
    onDrop: connectCards,
  });
  const selectedIndexes = [tappedIndex, drag?.sourceIndex, drag?.targetIndex];
  const unansweredPorts = cards.map(({ port }, index) =>
    unansweredIndexes.includes(index) ? port : null,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        {cards.map((card, index) => (
          <ConnectCard
            key={index}
            card={card}
            status={getItemStatus(findAnswer(board, card.word), selectedIndexes.includes(index))}
            wrongLineCount={countWrongLines(board, card)}
            onPress={() => tapItem(index)}
          />
        ))}
        <ConnectLines board={board} size={size} motion={motion} unansweredPorts={unansweredPorts} />
        {cards.map(({ word, port }, index) => (
          <ConnectPort
            key={index}
            center={port}
            status={getItemStatus(findAnswer(board, word), selectedIndexes.includes(index))}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
