import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';

import { CheckboxMark } from '@/components/word-sets/CheckboxMark';
import { WordCard } from '@/components/word-sets/WordCard';
import { WordCardList } from '@/components/word-sets/WordCardList';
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

const PickerRow = memo(function PickerRow({
  word,
  wordSetId,
  isChecked,
}: PickerRowProps): ReactElement {
  const commitChange = useCommitChange();
  const playFeedback = useFeedback();

  function toggleWord(): void {
    playFeedback('selection');
    void commitChange((progress) => toggleWordInSet(progress, wordSetId, word.id));
  }

  return (
    <WordCard
      word={word}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckboxMark isChecked={isChecked} />}
      onPress={toggleWord}
    />
  );
});

/** A virtualised checklist. It scrolls to the top whenever the identity of `words` changes. */
export function PickerList({ words, wordSet }: PickerListProps): ReactElement {
  const listRef = useRef<FlashListRef<Word>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [words]);

  return (
    <WordCardList
      ref={listRef}
      data={words}
      renderItem={({ item }) => (
        <PickerRow
          word={item}
          wordSetId={wordSet.id}
          isChecked={wordSet.wordIds.includes(item.id)}
        />
      )}
    />
  );
}
