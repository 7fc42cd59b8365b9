import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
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
    <Section title={title} hasTopMargin={false}>
      <Card style={styles.card}>
        {words.map((word) => (
          <WordRow key={word.id} word={word} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
});
