import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BoardProps } from '@/components/games/board-props';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useWindowClass } from '@/hooks/useWindowClass';
import { getUnansweredWords } from '@/lib/games/board';
import type { WordSearchAction, WordSearchBoard } from '@/lib/games/wordsearch/definition';

/** Reveals the first unanswered word. The guard remounts after each, so a double tap costs one. */
export function RevealButton({
  board,
  dispatchAction,
}: BoardProps<WordSearchBoard, WordSearchAction>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const [word] = getUnansweredWords(board);
  const revealedCount = board.answers.filter(({ isCorrect }) => !isCorrect).length;
  return (
    <DoubleTapGuard key={revealedCount} aria-hidden={!word} style={!word && styles.hidden}>
      <Button
        label={t('wordsearch.reveal')}
        icon={Lightbulb}
        variant={isTablet ? 'secondary' : 'text'}
        isCompact={!isTablet}
        isDisabled={!word}
        onPress={() => word && void dispatchAction({ type: 'reveal', wordId: word.id })}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
