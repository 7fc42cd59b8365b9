import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openFlipCards, openWordPicker } from '@/components/navigation/routes';
import { ActionPanel } from '@/components/ui/ActionPanel';
import { Button } from '@/components/ui/Button';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { Screen } from '@/components/ui/Screen';
import { WordSection } from '@/components/word/WordSection';
import { SPACING } from '@/constants/dimensions';
import { useCorpus } from '@/hooks/useProgress';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

import { EmptyWordSetView } from './EmptyWordSetView';
import { WordSetGames } from './WordSetGames';
import type { WordSetProps } from './WordSetGate';
import { WordSetHeader } from './WordSetHeader';

function WordSetContent({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const words = getWordSetWords(wordSet, useCorpus());
  return (
    <View style={styles.content}>
      <ActionPanel
        pictogram="open-book"
        title={t('sets.cards.title')}
        message={t('sets.cards.description')}
        action={{ label: t('sets.cards.open'), onPress: () => openFlipCards(wordSet.id) }}
      />
      <ColumnPair
        first={<WordSetGames wordSetId={wordSet.id} />}
        second={
          <WordSection title={t('common.wordCount', { count: words.length })} words={words} />
        }
      />
    </View>
  );
}

export function WordSetScreen({ wordSet }: WordSetProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = getWordSetWords(wordSet, useCorpus()).length === 0;
  return (
    <Screen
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

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
