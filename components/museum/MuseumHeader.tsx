import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/dimensions';
import { useCollectionCount } from '@/hooks/museum/useCollectionCount';
import type { MuseumState } from '@/hooks/museum/useMuseumState';
import { useCorpus } from '@/hooks/useProgress';
import { useWindowClass } from '@/hooks/useWindowClass';
import { MUSEUM_FILTERS } from '@/lib/museum/entries';

interface MuseumHeaderProps {
  museum: MuseumState;
  /** Omit to hide the guide button. */
  onOpenGuide?: () => void;
}

/** The title, count, search field and filters. A wide window has the field in the title row. */
export function MuseumHeader({ museum, onOpenGuide }: MuseumHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowClass();
  const collectionCount = useCollectionCount(useCorpus().words);
  const isWide = isTablet || isLandscape;
  const searchField = (
    <View style={isWide ? styles.inlineSearch : styles.stackedSearch}>
      <SearchField query={museum.query} onChangeQuery={museum.changeQuery} />
    </View>
  );
  return (
    <>
      <ScreenTitle title={t('common.tabs.museum')}>
        {isWide && searchField}
        <Badge text={collectionCount.text} label={collectionCount.label} />
        {onOpenGuide && (
          <IconButton icon={MapIcon} label={t('museum.guide')} hasSurface onPress={onOpenGuide} />
        )}
      </ScreenTitle>
      {!isWide && searchField}
      <View style={styles.filters}>
        <ChipRow>
          {MUSEUM_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`museum.filters.${filter}`)}
              isSelected={filter === museum.filter}
              onPress={() => museum.changeFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { width: '42%' },
  stackedSearch: { marginTop: SPACING.sm },
  filters: { marginTop: 6 },
});
