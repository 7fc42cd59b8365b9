import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { WordRow } from '@/components/word/WordRow';
import { SPACING } from '@/constants/dimensions';
import { useExhibitLabel } from '@/hooks/museum/useExhibitLabel';
import { useLanguage } from '@/hooks/useLanguage';
import type { Exhibit } from '@/lib/museum/exhibits';

import { ExhibitMark } from './ExhibitMark';

interface MatchRowProps extends Exhibit {
  onPress: (exhibit: Exhibit) => void;
}

/** A search result. Unlike a tile, it shows the meaning, which the query may have matched. */
export const MatchRow = memo(function MatchRow({
  onPress,
  ...exhibit
}: MatchRowProps): ReactElement {
  const language = useLanguage();
  const label = useExhibitLabel(exhibit);
  const { word, status, isFavourite } = exhibit;
  return (
    <Card style={styles.card}>
      <WordRow
        word={word}
        aria-label={`${label}. ${word.meaning[language]}`}
        onPress={() => onPress(exhibit)}
        style={styles.row}
        trailing={
          <View style={styles.marks}>
            {isFavourite && <ExhibitMark type="favourite" />}
            {status === 'learned' && <ExhibitMark type="learned" />}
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
});
