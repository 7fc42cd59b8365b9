import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { LeaveGuard } from '@/components/navigation/LeaveGuard';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Entrance } from '@/components/ui/motion/Entrance';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/dimensions';
import { useOutcomeFeedback } from '@/hooks/games/useOutcomeFeedback';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { isBoardComplete } from '@/lib/games/board';
import type { SessionStore } from '@/store/session-store';

import { BOARD_VIEWS } from './board-components';
import { BoardCompletePanel } from './BoardCompletePanel';
import { RoundFeedbackPanel } from './RoundFeedbackPanel';
import { SessionHeader } from './SessionHeader';

interface PlayViewProps {
  store: SessionStore;
}

/** The shell around every board: header, feedback panel and the confirmation before leaving. */
export function PlayView({ store }: PlayViewProps): ReactElement {
  const { t } = useTranslation();
  const { session, board, boardIndex, outcomes, dispatchAction, advanceBoard, leaveSession } =
    useStore(store);
  const lastOutcome = outcomes.at(-1);
  const isComplete = isBoardComplete(board);
  const BoardView = BOARD_VIEWS[session.gameType];
  useOutcomeFeedback(lastOutcome);

  const [panelSize, handlePanelLayout] = useMeasuredSize();
  const screenBottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const feedbackInset =
    isComplete && panelSize ? panelSize.height + SPACING.md - screenBottomPadding : 0;
  const panelProps = {
    gameType: session.gameType,
    onContinue: advanceBoard,
    onLayout: handlePanelLayout,
  };

  return (
    <View style={styles.fill}>
      <Screen
        isScrollable={false}
        header={<SessionHeader session={session} answerCount={outcomes.length} />}
      >
        <DoubleTapGuard key={boardIndex} style={styles.fill}>
          <Entrance effect="fade" style={styles.fill}>
            <BoardView
              board={board}
              dispatchAction={dispatchAction}
              feedbackInset={feedbackInset}
            />
          </Entrance>
        </DoubleTapGuard>
      </Screen>
      {isComplete && board.words.length === 1 && lastOutcome && (
        <RoundFeedbackPanel outcome={lastOutcome} {...panelProps} />
      )}
      {isComplete && board.words.length > 1 && <BoardCompletePanel board={board} {...panelProps} />}
      {session.status !== 'finished' && (
        <LeaveGuard
          title={t('games.leave.title')}
          message={t('games.leave.message')}
          onLeave={leaveSession}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
