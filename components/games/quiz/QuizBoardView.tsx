import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BoardViewProps } from '@/components/games/board-props';
import { AnimatedHeight } from '@/components/games/shared/AnimatedHeight';
import { getChoiceStatus } from '@/components/games/shared/item-status';
import { SPACING } from '@/constants/dimensions';
import { usePromptSize } from '@/hooks/games/usePromptSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import { isBoardComplete } from '@/lib/games/board';
import type { QuizAction, QuizBoard } from '@/lib/games/quiz';

import { EraBanner } from './EraBanner';
import { QuizOption } from './QuizOption';
import { QuizPrompt } from './QuizPrompt';

/** Fills the window, and after the answer shrinks to the space above the feedback panel. */
export function QuizBoardView({
  board,
  dispatchAction,
  feedbackInset,
}: BoardViewProps<QuizBoard, QuizAction>): ReactElement {
  const { isLandscape, isCompactHeight } = useWindowClass();
  const promptSize = usePromptSize();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const correctOptionRef = useRef<View>(null);
  const hasRoomForBanner =
    !isCompactHeight && promptSize !== 'small' && board.question.type !== 'citation-to-word';

  function scrollToCorrectOption(): void {
    if (contentRef.current) {
      correctOptionRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top, animated: false }),
      );
    }
  }

  const prompt = (
    <View style={styles.prompt}>
      {hasRoomForBanner && <EraBanner eraId={board.word.eraId} isCollapsed={feedbackInset > 0} />}
      <QuizPrompt word={board.word} question={board.question} />
    </View>
  );
  const options = board.options.map((option) => {
    const status = getChoiceStatus(option.id, board.word.id, board.selectedWordId);
    return (
      <View
        key={option.id}
        ref={status === 'correct' ? correctOptionRef : undefined}
        collapsable={false}
        style={styles.growing}
      >
        <QuizOption
          word={option}
          showsMeaning={board.question.type === 'word-to-meaning'}
          status={status}
          isDisabled={isBoardComplete(board)}
          onPress={() => void dispatchAction({ selectedWordId: option.id })}
        />
      </View>
    );
  });

  return (
    <View style={styles.board}>
      {isLandscape && (
        <View style={styles.column}>
          <ScrollView contentContainerStyle={styles.growing}>{prompt}</ScrollView>
          <AnimatedHeight height={feedbackInset} />
        </View>
      )}
      <View style={styles.column}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.growing}
          onLayout={scrollToCorrectOption}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.growing, { gap: isCompactHeight ? SPACING.sm : SPACING.md }]}
          >
            {!isLandscape && prompt}
            {options}
          </View>
        </ScrollView>
        {!isLandscape && <AnimatedHeight height={feedbackInset} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
  growing: { flexGrow: 1 },
  prompt: { flexGrow: 2 },
});
