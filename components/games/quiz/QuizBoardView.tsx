import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { getChoiceStatus } from '@/components/games/shared/item-status';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import { isBoardComplete } from '@/lib/games/board';
import type { QuizAction, QuizBoard } from '@/lib/games/quiz';

import { QuizOption } from './QuizOption';
import { QuizPrompt } from './QuizPrompt';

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
            status={getChoiceStatus(option.id, board.word.id, board.selectedWordId)}
            isDisabled={isBoardComplete(board)}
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
