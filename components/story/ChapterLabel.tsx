import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import type { Chapter } from '@/lib/corpus/types';

interface ChapterLabelProps {
  chapter: Chapter;
  overline: string;
}

/** A chapter's emblem beside its title. */
export function ChapterLabel({ chapter, overline }: ChapterLabelProps): ReactElement {
  const language = useLanguage();
  return (
    <View accessible style={styles.row}>
      <EraEmblem entry={chapter} size={44} />
      <View style={styles.texts}>
        <AppText variant="overline" color="textMuted">
          {overline}
        </AppText>
        <AppText variant="bodyBold">{chapter.title[language]}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
