import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openFlipCards, openWordPicker } from '@/components/navigation/routes';
import { ActionPanel } from '@/components/ui/ActionPanel';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/dimensions';
import { useCorpus } from '@/hooks/useProgress';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

import { EmptyWordSetView } from './EmptyWordSetView';
import { WordCard } from './WordCard';
import { WordCardList } from './WordCardList';
import { WordSetGames } from './WordSetGames';
import type { WordSetProps } from './WordSetGate';
import { WordSetHeader } from './WordSetHeader';

function WordSetContent({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const words = getWordSetWords(wordSet, useCorpus());
  return (
    <WordCardList
      data={words}
      renderItem={({ item }) => <WordCard word={item} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <ActionPanel
            pictogram="open-book"
            title={t('sets.cards.title')}
            message={t('sets.cards.description')}
            action={{ label: t('sets.cards.open'), onPress: () => openFlipCards(wordSet.id) }}
          />
          <WordSetGames wordSetId={wordSet.id} />
          <SectionHeading>{t('common.wordCount', { count: words.length })}</SectionHeading>
        </View>
      }
    />
  );
}

export function WordSetScreen({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = getWordSetWords(wordSet, useCorpus()).length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={<WordSetHeader wordSet={wordSet} />}
      footer={
        <Button
          label={t('sets.chooseWords')}
          icon={ListChecks}
          variant={isEmpty ? 'primary' : 'secondary'}
          onPress={() => openWordPicker(wordSet.id)}
        />
      }
    >
      {isEmpty ? <EmptyWordSetView /> : <WordSetContent wordSet={wordSet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.lg } });
