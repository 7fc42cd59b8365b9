import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openWordSetList } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/overlay/Sheet';

import type { FilterProps } from './filter-props';
import { ChapterOptions, DifficultyOptions, EraOptions, WordSetOptions } from './option-lists';

const OPTION_LISTS = {
  eraId: EraOptions,
  chapterId: ChapterOptions,
  difficulty: DifficultyOptions,
  wordSetId: WordSetOptions,
};

/** A filter key whose value is chosen from a list. */
export type ChoiceKey = keyof typeof OPTION_LISTS;

interface FilterSheetProps extends FilterProps {
  filterKey: ChoiceKey;
  onClose: () => void;
}

/** Lists the values of `filterKey`, and closes when one is chosen. */
export function FilterSheet({
  filterKey,
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const OptionList = OPTION_LISTS[filterKey];
  return (
    <Sheet
      title={t(`hub.filters.titles.${filterKey}`)}
      onClose={onClose}
      footer={
        filterKey === 'wordSetId' && (
          <Button
            label={t('hub.filters.manageSets')}
            variant="secondary"
            onPress={() => {
              onClose();
              openWordSetList();
            }}
          />
        )
      }
    >
      <OptionList
        filter={filter}
        onChange={(nextFilter) => {
          onClose();
          onChange(nextFilter);
        }}
      />
    </Sheet>
  );
}
