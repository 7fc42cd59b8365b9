import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openGame } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { useAppearance } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';

import { NoteEditor } from './NoteEditor';
import { WordEntry } from './WordEntry';
import { WordLayout } from './WordLayout';

interface WordDetailScreenProps {
  wordId: string;
}

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** The full entry of a word, whether or not it is collected. */
export function WordDetailScreen({ wordId }: WordDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowClass();
  const { fontScale } = useAppearance();
  const word = useCorpus().getWord(wordId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const startPractice = (): void => openGame({ origin: 'practice', wordId });

  return (
    <>
      <WordLayout
        word={word}
        footer={<Button label={t('word.practise')} onPress={startPractice} />}
      >
        <WordEntry
          word={word}
          hasTwoColumns={isTablet && !isLandscape && fontScale <= MAX_TWO_COLUMN_FONT_SCALE}
          onEditNote={() => setIsEditingNote(true)}
        />
      </WordLayout>
      {isEditingNote && <NoteEditor wordId={wordId} onClose={() => setIsEditingNote(false)} />}
    </>
  );
}
