import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { WordRow } from '@/components/word/WordRow';
import { SPACING } from '@/constants/dimensions';
import { useEntryLabel } from '@/hooks/museum/useEntryLabel';
import { useIsTextLarge } from '@/hooks/useAppearance';
import { useLanguage } from '@/hooks/useLanguage';
import type { MuseumEntry } from '@/lib/museum/entries';

import { EntryMark } from './EntryMark';

interface MatchRowProps extends MuseumEntry {
  onPress: (entry: MuseumEntry) => void;
}

/** A search result. Unlike a tile, it shows the meaning, which the query may have matched. */
export const MatchRow = memo(function MatchRow({ onPress, ...entry }: MatchRowProps): ReactElement {
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const label = useEntryLabel(entry);
  const { word, status, isFavourite } = entry;
  return (
    <Card style={styles.card}>
      <WordRow
        word={word}
        aria-label={`${label}. ${word.meaning[language]}`}
        onPress={() => onPress(entry)}
        style={styles.row}
        trailing={
          <View style={[styles.marks, isTextLarge && styles.stackedMarks]}>
            {isFavourite && <EntryMark type="favourite" />}
            {status === 'learned' && <EntryMark type="learned" />}
          </View>
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  marks: { flexDirection: 'row', gap: SPACING.xs },
  stackedMarks: { flexDirection: 'column' },
});
