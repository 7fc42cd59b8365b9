import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getColumnCount } from '@/components/ui/Grid';
import { CheckboxMark } from '@/components/word-sets/CheckboxMark';
import { WordRow } from '@/components/word/WordRow';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAppearance } from '@/hooks/useAppearance';
import { useFeedback } from '@/hooks/useFeedback';
import { useCommitChange } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import type { WordSet } from '@/lib/progress/types';
import { toggleWordInSet } from '@/lib/word-sets/word-set-rules';

interface PickerListProps {
  words: readonly Word[];
  wordSet: WordSet;
}

interface PickerRowProps {
  word: Word;
  wordSetId: string;
  isChecked: boolean;
}

const MIN_COLUMN_WIDTH_DP = 360;
const MAX_COLUMN_COUNT = 3;

const PickerRow = memo(function PickerRow({
  word,
  wordSetId,
  isChecked,
}: PickerRowProps): ReactElement {
  const styles = useStyles();
  const commitChange = useCommitChange();
  const playFeedback = useFeedback();

  function toggleWord(): void {
    playFeedback('selection');
    void commitChange((progress) => toggleWordInSet(progress, wordSetId, word.id));
  }

  return (
    <WordRow
      word={word}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckboxMark isChecked={isChecked} />}
      onPress={toggleWord}
      style={[styles.row, isChecked && styles.checkedRow]}
    />
  );
});

/** A virtualised checklist. It scrolls to the top whenever the identity of `words` changes. */
export function PickerList({ words, wordSet }: PickerListProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { fontScale } = useAppearance();
  const listRef = useRef<FlashListRef<Word>>(null);
  const columnCount = getColumnCount(width, MIN_COLUMN_WIDTH_DP * fontScale, MAX_COLUMN_COUNT);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={words}
        numColumns={columnCount}
        keyExtractor={(word) => word.id}
        renderItem={({ item }) => (
          <PickerRow
            word={item}
            wordSetId={wordSet.id}
            isChecked={wordSet.wordIds.includes(item.id)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { flex: 1, marginHorizontal: -SPACING.xs },
  row: {
    flexGrow: 1,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  checkedRow: { borderColor: palette.primary },
}));
