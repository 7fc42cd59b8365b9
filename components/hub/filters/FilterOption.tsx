import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '@/components/ui/RadioRow';
import { usePoolContext } from '@/hooks/usePoolContext';
import { filterWords } from '@/lib/games/word-filter';

import type { FilterProps } from './filter-props';

interface FilterOptionProps extends FilterProps {
  title: string;
  leading?: ReactNode;
  isSelected: boolean;
}

/** A radio row that shows how many words `filter` matches, and applies it when pressed. */
export function FilterOption({ filter, onChange, ...rowProps }: FilterOptionProps): ReactElement {
  const { t } = useTranslation();
  const { corpus, progress } = usePoolContext();
  const count = filterWords(corpus.words, filter, progress).length;
  return (
    <RadioRow
      subtitle={t('common.wordCount', { count })}
      onPress={() => onChange(filter)}
      {...rowProps}
    />
  );
}
