import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import type { Word } from '@/lib/corpus/types';

import { WordRow } from './WordRow';

interface WordSectionProps {
  title: string;
  words: readonly Word[];
}

/** A titled card of words that open their detail. Renders nothing if `words` is empty. */
export function WordSection({ title, words }: WordSectionProps): ReactElement | null {
  if (words.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      <Card style={styles.card}>
        {words.map((word) => (
          <WordRow key={word.id} word={word} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { paddingVertical: SPACING.sm },
});
