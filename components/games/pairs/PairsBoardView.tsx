import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { NotePanel } from '@/components/games/shared/NotePanel';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/dimensions';
import { useRepeatedTapGuard } from '@/hooks/games/useRepeatedTapGuard';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguage } from '@/hooks/useLanguage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowClass } from '@/hooks/useWindowClass';
import { hasMismatch, type PairsAction, type PairsBoard } from '@/lib/games/pairs';

import { describeCard } from './describe-card';
import { PairsGrid } from './PairsGrid';
import { PairsProgressRow } from './PairsProgressRow';

/** Long enough to read a meaning. Pressing any card ends the mismatch sooner. */
export const MISMATCH_DURATION_MS = 2000;

export function PairsBoardView({
  board,
  dispatchAction,
}: BoardProps<PairsBoard, PairsAction>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLandscape, isTablet, isCompactHeight } = useWindowClass();
  const [areaSize, handleLayout] = useMeasuredSize();
  const playFeedback = useFeedback();
  const { guardedIndex, guardItem } = useRepeatedTapGuard();
  const lastCard = board.selectedCards.at(-1);
  useAnnouncement(lastCard && describeCard(board, lastCard, language, t));

  useEffect(() => {
    if (!hasMismatch(board)) {
      return;
    }
    const timer = setTimeout(
      () => void dispatchAction({ type: 'hide-mismatch' }),
      MISMATCH_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [board, dispatchAction]);

  function flipCard(cardIndex: number): void {
    // The second touch of a double tap would dismiss a mismatch and start the next move.
    if (cardIndex === guardedIndex) {
      return;
    }
    guardItem(cardIndex);
    playFeedback('selection');
    void dispatchAction({ type: 'flip', cardIndex });
  }

  return (
    <View style={[styles.board, isLandscape && styles.landscape]}>
      <View style={isLandscape && styles.board}>
        <NotePanel answer={board.answers.at(-1)} isExpanded={isLandscape}>
          <AppText
            role="heading"
            variant={isTablet ? 'title' : 'heading'}
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {t('pairs.title')}
          </AppText>
          {(isLandscape || !isCompactHeight) && (
            <AppText
              variant={isTablet ? 'body' : 'caption'}
              color="textMuted"
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {t('pairs.hint')}
            </AppText>
          )}
        </NotePanel>
        {isLandscape && <PairsProgressRow board={board} />}
      </View>
      <View testID="pairs-area" style={styles.area} onLayout={handleLayout}>
        {areaSize && <PairsGrid board={board} areaSize={areaSize} onFlip={flipCard} />}
      </View>
      {!isLandscape && <PairsProgressRow board={board} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: SPACING.md },
  landscape: { flexDirection: 'row', gap: SPACING.xl },
  area: { flex: 1 },
});
