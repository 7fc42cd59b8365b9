import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GameArtwork } from '@/components/game-launcher/artwork/GameArtwork';
import { openWordSet } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Disc';
import { EraEmblem } from '@/components/ui/EraEmblem';
import { EraIllustration, ILLUSTRATION_ASPECT_RATIO } from '@/components/ui/EraIllustration';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useCorpus } from '@/hooks/useProgress';
import type { Word } from '@/lib/corpus/types';
import type { WordSet } from '@/lib/progress/types';
import { getWordSetWords } from '@/lib/word-sets/word-set-rules';

interface WordSetCardProps {
  wordSet: WordSet;
}

const PREVIEW_WORD_COUNT = 5;
const EMBLEM_SIZE_DP = 38;

function EmblemPreview({ words }: { words: readonly Word[] }): ReactElement {
  const palette = usePalette();
  const remainingCount = words.length - PREVIEW_WORD_COUNT;
  return (
    <View style={styles.row}>
      {words.slice(0, PREVIEW_WORD_COUNT).map((word) => (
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
  );
}

/** A set's name, size and first icons, under the era of its first word. Pressing it opens the set. */
export function WordSetCard({ wordSet }: WordSetCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, name } = wordSet;
  const words = getWordSetWords(wordSet, useCorpus());
  const [firstWord] = words;
  const subtitle = t('common.wordCount', { count: words.length });
  return (
    <TouchableCard
      aria-label={`${name}. ${subtitle}`}
      onPress={() => openWordSet(id)}
      style={styles.card}
    >
      {firstWord ? (
        <EraIllustration eraId={firstWord.eraId} style={styles.cover} />
      ) : (
        <GameArtwork name="wordSets" style={styles.cover} />
      )}
      <View style={styles.details}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          </View>
          <ChevronRight size={20} color={palette.textMuted} />
        </View>
        {words.length > 0 && <EmblemPreview words={words} />}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  cover: { width: '100%', aspectRatio: ILLUSTRATION_ASPECT_RATIO },
  details: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
});
