import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import type { WordSetProps } from '@/components/word-sets/WordSetGate';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useCorpus } from '@/hooks/useProgress';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId, Word } from '@/lib/corpus/types';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

import { PickerList } from './PickerList';

/** The words that are searched. `words` is a snapshot, so an unticked word keeps its row. */
interface Scope {
  id: 'all' | 'selected' | EraId;
  words: readonly Word[];
}

/** Picks a set's words from the whole corpus. Each press is stored at once. */
export function WordPickerScreen({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const corpus = useCorpus();
  const { isLandscape } = useWindowClass();
  const corpusScope: Scope = { id: 'all', words: corpus.words };
  const selectedWords = getWordSetWords(wordSet, corpus);
  const [scope, setScope] = useState(corpusScope);
  const { query, setQuery, matches } = useSearchQuery(scope.words);

  function showAllWords(): void {
    setScope(corpusScope);
    setQuery('');
  }

  const renderScopeChip = (label: string, chipScope: Scope): ReactElement => (
    <Chip
      key={chipScope.id}
      label={label}
      isSelected={scope.id === chipScope.id}
      onPress={() => setScope(chipScope)}
    />
  );
  const searchField = <SearchField query={query} onChangeQuery={setQuery} />;

  return (
    <Screen
      isScrollable={false}
      contentStyle={styles.content}
      header={
        <ScreenTitle title={wordSet.name} hasBackButton>
          {isLandscape && <View style={styles.inlineSearch}>{searchField}</View>}
          <Button label={t('sets.picker.done')} isCompact onPress={() => router.back()} />
        </ScreenTitle>
      }
    >
      {!isLandscape && searchField}
      <ChipRow>
        {renderScopeChip(t('common.allEras'), corpusScope)}
        {renderScopeChip(t('sets.picker.selectedCount', { total: selectedWords.length }), {
          id: 'selected',
          words: selectedWords,
        })}
        {corpus.eras.map(({ id, title }) =>
          renderScopeChip(title[language], { id, words: corpus.getEraWords(id) }),
        )}
      </ChipRow>
      {matches.length > 0 ? (
        <PickerList words={matches} wordSet={wordSet} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
          <StateView
            pictogram="magnifying-glass"
            title={t('sets.picker.noMatches.title')}
            message={t('sets.picker.noMatches.message')}
          >
            <Button
              label={t('sets.picker.noMatches.action')}
              variant="secondary"
              onPress={showAllWords}
            />
          </StateView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs },
  inlineSearch: { flex: 1 },
});
