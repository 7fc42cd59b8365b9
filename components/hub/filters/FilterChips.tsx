import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFilterLabels } from '@/hooks/hub/useFilterLabels';
import type { FilterKey } from '@/lib/games/filter-widening';

import type { FilterProps } from './filter-props';
import { FilterSheet, type ChoiceKey } from './FilterSheet';

/** One chip per filter key. A chip either toggles its key or opens a sheet of values. */
export function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const labels = useFilterLabels(filter);
  const [openKey, setOpenKey] = useState<ChoiceKey | null>(null);

  const renderChoiceChip = (key: ChoiceKey): ReactElement => (
    <Chip
      label={labels[key]}
      isSelected={Boolean(filter[key])}
      trailingIcon={ChevronDown}
      onPress={() => setOpenKey(key)}
    />
  );
  const renderToggleChip = (key: Exclude<FilterKey, ChoiceKey>): ReactElement => (
    <Chip
      label={labels[key]}
      isSelected={Boolean(filter[key])}
      onPress={() => onChange({ ...filter, [key]: !filter[key] })}
    />
  );

  return (
    <>
      <ChipRow>
        {renderChoiceChip('eraId')}
        {renderChoiceChip('difficulty')}
        {renderToggleChip('isCollectedOnly')}
        {renderChoiceChip('chapterId')}
        {renderChoiceChip('wordSetId')}
        {renderToggleChip('isFavouritesOnly')}
        {renderToggleChip('isMistakesOnly')}
      </ChipRow>
      {openKey && (
        <FilterSheet
          filterKey={openKey}
          filter={filter}
          onChange={onChange}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
