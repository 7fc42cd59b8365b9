import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Flip } from '@/components/ui/motion/Flip';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Touchable } from '@/components/ui/Touchable';
import { EmptyWordSetView } from '@/components/word-sets/EmptyWordSetView';
import type { WordSetProps } from '@/components/word-sets/WordSetGate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';
import { useLanguage } from '@/hooks/useLanguage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useCorpus } from '@/hooks/useProgress';
import { useWakeLock } from '@/hooks/useWakeLock';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

import { HeadwordFace, MeaningFace } from './card-faces';
import { CardControls } from './CardControls';
import { SwipeablePage, type PageStep } from './SwipeablePage';

interface Page {
  index: number;
  entryStep: PageStep;
  isFlipped: boolean;
}

/** Shows a set's words one at a time, in a loop, as large two-sided cards. It writes nothing. */
export function FlipCardsScreen({ wordSet }: WordSetProps): ReactElement {
  useWakeLock();
  const { t } = useTranslation();
  const language = useLanguage();
  const playFeedback = useFeedback();
  const [cardSize, handleLayout] = useMeasuredSize();
  const [page, setPage] = useState<Page>({ index: 0, entryStep: 1, isFlipped: false });
  const words = getWordSetWords(wordSet, useCorpus());
  const word = words[page.index];
  const visibleText = page.isFlipped ? word?.meaning[language] : word?.headword;
  useAnnouncement(visibleText);

  function turnPage(step: PageStep): void {
    playFeedback('selection');
    const index = (page.index + step + words.length) % words.length;
    setPage({ index, entryStep: step, isFlipped: false });
  }

  function flipCard(): void {
    playFeedback('selection');
    setPage({ ...page, isFlipped: !page.isFlipped });
  }

  if (!word) {
    return (
      <Screen header={<ScreenTitle title={wordSet.name} hasBackButton />}>
        <EmptyWordSetView />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenTitle title={wordSet.name} hasBackButton>
          <Badge
            text={`${page.index + 1} / ${words.length}`}
            label={t('sets.cards.position', { position: page.index + 1, total: words.length })}
          />
        </ScreenTitle>
      }
      footer={<CardControls isFlipped={page.isFlipped} onFlip={flipCard} onTurnPage={turnPage} />}
    >
      {/* The iOS back gesture would capture a swipe to the previous card. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <View testID="card-area" style={styles.fill} onLayout={handleLayout}>
        {cardSize && (
          <SwipeablePage key={word.id} entryStep={page.entryStep} onSwipe={turnPage}>
            <Touchable
              aria-label={visibleText}
              accessibilityLanguage={page.isFlipped ? language : 'ru'}
              pressedScale={0.99}
              onPress={flipCard}
              style={styles.fill}
            >
              <Flip
                isFlipped={page.isFlipped}
                front={<HeadwordFace word={word} cardSize={cardSize} />}
                back={<MeaningFace word={word} cardSize={cardSize} />}
                style={styles.fill}
              />
            </Touchable>
          </SwipeablePage>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
