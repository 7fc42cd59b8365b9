import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { SPACING } from '@/constants/dimensions';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { GameType } from '@/lib/corpus/types';
import type { Board } from '@/lib/games/types';

import { FeedbackPanel, type FeedbackPanelProps } from './FeedbackPanel';

interface BoardCompletePanelProps extends Pick<FeedbackPanelProps, 'onLayout'> {
  board: Board;
  gameType: GameType;
  onContinue: () => void;
}

/** Ends a board of several words, each of which had its feedback inline. */
export function BoardCompletePanel({
  board,
  gameType,
  onContinue,
  onLayout,
}: BoardCompletePanelProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowClass();
  // The word-search grid is not split at the centre of the window, unlike the other boards.
  const isHalfWidth = isLandscape && gameType !== 'wordsearch';
  const correct = board.answers.filter((answer) => answer.isCorrect).length;
  return (
    <FeedbackPanel color="surface" isHalfWidth={isHalfWidth} onLayout={onLayout}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <FocusedHeading color="primary">{t('games.boardComplete')}</FocusedHeading>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('games.boardScore', { correct, total: board.words.length })}
          </AppText>
        </View>
        <Button label={t('games.continue')} onPress={onContinue} style={styles.button} />
      </View>
    </FeedbackPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  texts: { flexGrow: 1 },
  button: { flexGrow: 1, maxWidth: 360 },
});
