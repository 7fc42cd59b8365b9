import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import type { QuizAction, QuizBoard } from '@/lib/games/quiz';

import { QuizOption, type QuizOptionStatus } from './QuizOption';
import { QuizPrompt } from './QuizPrompt';

function getOptionStatus({ word, selectedWordId }: QuizBoard, option: Word): QuizOptionStatus {
  if (selectedWordId === undefined) {
    return 'selectable';
  }
  if (option.id === word.id) {
    return 'correct';
  }
  return option.id === selectedWordId ? 'wrong' : 'unselected';
}

export function QuizBoardView({
  board,
  dispatchAction,
}: BoardProps<QuizBoard, QuizAction>): ReactElement {
  const { isLandscape, isCompactHeight } = useWindowClass();
  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscape]}>
      <View style={isLandscape && styles.column}>
        <QuizPrompt word={board.word} question={board.question} />
      </View>
      <View
        style={[{ gap: isCompactHeight ? SPACING.sm : SPACING.md }, isLandscape && styles.column]}
      >
        {board.options.map((option) => (
          <QuizOption
            key={option.id}
            word={option}
            showsMeaning={board.question.type === 'word-to-meaning'}
            status={getOptionStatus(board, option)}
            onPress={() => void dispatchAction({ selectedWordId: option.id })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  landscape: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
