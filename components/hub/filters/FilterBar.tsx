import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET_DP, SPACING } from '@/constants/dimensions';
import { usePoolContext } from '@/hooks/hub/usePoolContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { getActiveFilterKeys } from '@/lib/games/filter-widening';
import { filterWords, type WordFilter } from '@/lib/games/word-filter';

import type { FilterProps } from './filter-props';
import { FilterChips } from './FilterChips';

/** The filter chips, the number of words that they match and a button that clears them. */
export function FilterBar({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { corpus, progress } = usePoolContext();
  const playFeedback = useFeedback();
  // Set only by a filter change: the count also changes while a game covers the hub.
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function describeMatches(wordFilter: WordFilter): string {
    const count = filterWords(corpus.words, wordFilter, progress).length;
    return count > 0
      ? t('hub.filters.matchCount', { words: t('common.wordCount', { count }) })
      : t('hub.filters.noMatches');
  }

  function changeFilter(nextFilter: WordFilter): void {
    playFeedback('selection');
    setAnnouncement(describeMatches(nextFilter));
    onChange(nextFilter);
  }

  return (
    <View>
      <FilterChips filter={filter} onChange={changeFilter} />
      <View style={styles.summary}>
        <AppText variant="overline" color="textMuted">
          {describeMatches(filter)}
        </AppText>
        {getActiveFilterKeys(filter).length > 0 && (
          <Touchable onPress={() => changeFilter({})} style={styles.clearButton}>
            <AppText variant="captionBold" color="primary">
              {t('hub.filters.clear')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  clearButton: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
});
