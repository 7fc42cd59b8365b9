import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FocusedHeading } from '@/components/ui/FocusedHeading';
import { SPACING } from '@/constants/dimensions';
import type { Board } from '@/lib/games/types';

import { FeedbackPanel } from './FeedbackPanel';

interface BoardCompletePanelProps {
  board: Board;
  onContinue: () => void;
}

/** Ends a board of several words, each of which had its feedback inline. */
export function BoardCompletePanel({ board, onContinue }: BoardCompletePanelProps): ReactElement {
  const { t } = useTranslation();
  const correct = board.answers.filter((answer) => answer.isCorrect).length;
  return (
    <FeedbackPanel color="surface">
      <View style={styles.row}>
        <View style={styles.texts}>
          <FocusedHeading color="primary">{t('games.boardComplete')}</FocusedHeading>
          <AppText variant="caption" color="textMuted">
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
  button: { flexGrow: 1 },
});
