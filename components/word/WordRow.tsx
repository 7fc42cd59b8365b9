import type { ReactElement } from 'react';

import { openWord } from '@/components/navigation/routes';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useIsTextLarge } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';

import { InlineHeadword } from './InlineHeadword';

interface WordRowProps extends Partial<ListRowProps> {
  word: Word;
}

/** A word's icon, headword and meaning. By default, pressing it opens the word's detail. */
export function WordRow({ word, ...rowProps }: WordRowProps): ReactElement {
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      title={<InlineHeadword word={word} />}
      titleVariant="subheading"
      subtitle={word.meaning[language]}
      leading={!isTextLarge && <EraEmblem entry={word} size={42} />}
      onPress={() => openWord(word.id)}
      {...rowProps}
    />
  );
}
