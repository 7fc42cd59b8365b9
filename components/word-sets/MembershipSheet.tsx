import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { WordSetEmblem } from '@/components/word/WordSetEmblem';
import { useCommitChange, useCorpus, useProgress } from '@/hooks/useProgress';
import { getWordSetWords, toggleWordInSet } from '@/lib/word-sets/word-set-rules';

import { CheckboxMark } from './CheckboxMark';
import { CreateWordSetDialog } from './CreateWordSetDialog';

interface MembershipSheetProps {
  wordId: string;
  onClose: () => void;
}

/** Lists every set with a checkbox for `wordId`. Each press is stored at once. */
export function MembershipSheet({ wordId, onClose }: MembershipSheetProps): ReactElement {
  const { t } = useTranslation();
  const corpus = useCorpus();
  const wordSets = useProgress((progress) => progress.wordSets);
  const commitChange = useCommitChange();
  const [isCreating, setIsCreating] = useState(false);
  const hasWordSets = wordSets.length > 0;
  return (
    <>
      <Sheet
        title={t('sets.title')}
        onClose={onClose}
        footer={
          <Button
            label={t('sets.create')}
            icon={Plus}
            variant={hasWordSets ? 'secondary' : 'primary'}
            onPress={() => setIsCreating(true)}
          />
        }
      >
        {!hasWordSets && <AppText color="textMuted">{t('sets.membership.noSets')}</AppText>}
        {wordSets.map((wordSet) => {
          const isChecked = wordSet.wordIds.includes(wordId);
          return (
            <ListRow
              key={wordSet.id}
              role="checkbox"
              aria-checked={isChecked}
              title={wordSet.name}
              subtitle={t('common.wordCount', { count: getWordSetWords(wordSet, corpus).length })}
              leading={<WordSetEmblem wordSet={wordSet} />}
              trailing={<CheckboxMark isChecked={isChecked} />}
              onPress={() =>
                void commitChange((progress) => toggleWordInSet(progress, wordSet.id, wordId))
              }
            />
          );
        })}
      </Sheet>
      {isCreating && (
        <CreateWordSetDialog initialWordIds={[wordId]} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
