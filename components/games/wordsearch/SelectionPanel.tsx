import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BoardTitle } from '@/components/games/shared/BoardTitle';
import { NotePanel } from '@/components/games/shared/NotePanel';
import { AppText } from '@/components/ui/AppText';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { RoundAnswer } from '@/lib/games/types';

interface SelectionPanelProps {
  selectedText: string;
  answer: RoundAnswer | undefined;
}

/** Repeats the letters that the finger covers. Between selections it teaches the latest answer. */
export function SelectionPanel({ selectedText, answer }: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useWindowClass();
  if (selectedText) {
    return (
      <NotePanel>
        <AppText
          testID="wordsearch-selection"
          variant={isCompactHeight ? 'heading' : 'title'}
          maxFontSizeMultiplier={1}
          isCentered
          style={styles.letters}
        >
          {selectedText.toUpperCase()}
        </AppText>
      </NotePanel>
    );
  }
  return (
    <NotePanel answer={answer}>
      <BoardTitle text={t('wordsearch.title')} isCentered />
      {!isCompactHeight && (
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} isCentered>
          {t('wordsearch.hint')}
        </AppText>
      )}
    </NotePanel>
  );
}

const styles = StyleSheet.create({ letters: { letterSpacing: 3 } });
