import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openWordSet } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { WordSet } from '@/lib/progress/types';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

interface WordSetCardProps {
  wordSet: WordSet;
}

const PREVIEW_WORD_COUNT = 5;
const EMBLEM_SIZE_DP = 38;

/** A set's name, size and first icons. Pressing it opens the set. */
export function WordSetCard({ wordSet }: WordSetCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, name } = wordSet;
  const words = getWordSetWords(wordSet, useCorpus());
  const previewWords = words.slice(0, PREVIEW_WORD_COUNT);
  const remainingCount = words.length - previewWords.length;
  const subtitle = t('common.wordCount', { count: words.length });
  return (
    <TouchableCard
      aria-label={`${name}. ${subtitle}`}
      onPress={() => openWordSet(id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        <ChevronRight size={20} color={palette.textMuted} />
      </View>
      {previewWords.length > 0 && (
        <View style={styles.row}>
          {previewWords.map((word) => (
            <EraEmblem key={word.id} entry={word} size={EMBLEM_SIZE_DP} />
          ))}
          {remainingCount > 0 && (
            <Disc size={EMBLEM_SIZE_DP} color={palette.background}>
              <AppText variant="footnoteBold" color="textMuted" allowFontScaling={false}>
                {`+${remainingCount}`}
              </AppText>
            </Disc>
          )}
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
});
