import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow } from '@/components/ui/RadioRow';
import { usePoolContext } from '@/hooks/usePoolContext';
import { countFilterMatches } from '@/lib/games/word-pool';

import type { FilterProps } from './filter-props';

interface FilterOptionProps extends FilterProps {
  title: string;
  leading?: ReactNode;
  isSelected: boolean;
}

/** A radio row that shows how many words `filter` matches, and applies it when pressed. */
export function FilterOption({ filter, onChange, ...rowProps }: FilterOptionProps): ReactElement {
  const { t } = useTranslation();
  const context = usePoolContext();
  const count = countFilterMatches(filter, context);
  return (
    <RadioRow
      subtitle={t('common.wordCount', { count })}
      onPress={() => onChange(filter)}
      {...rowProps}
    />
  );
}
