import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET_DP, SPACING } from '@/constants/dimensions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePoolContext } from '@/hooks/usePoolContext';
import { getActiveFilterKeys } from '@/lib/games/filter-widening';
import { countFilterMatches } from '@/lib/games/word-pool';

import type { FilterProps } from './filter-props';

/** The number of words that `filter` matches, and a button that clears an active filter. */
export function FilterSummary({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const context = usePoolContext();
  const isFocused = useIsFocused();
  const isFiltered = getActiveFilterKeys(filter).length > 0;
  const count = countFilterMatches(filter, context);
  const words = t('common.wordCount', { count });
  const label = t('hub.filters.matchCount', { words });
  // The count also changes while a game covers the hub, which must not interrupt that game.
  useAnnouncement(isFiltered && isFocused ? label : undefined);
  return (
    <>
      {isFiltered && (
        <Touchable
          aria-label={t('hub.filters.clearLabel')}
          onPress={() => onChange({})}
          style={styles.clearButton}
        >
          <AppText variant="captionBold" color="primary" maxFontSizeMultiplier={1.15}>
            {t('hub.filters.clear')}
          </AppText>
        </Touchable>
      )}
      <Badge text={words} label={label} />
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
