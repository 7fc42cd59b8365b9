import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  hasVerdict,
  STATUS_TEXT_COLORS,
  useStatusStyles,
  type ItemStatus,
} from '@/components/games/shared/item-status';
import { VerdictMark } from '@/components/games/shared/VerdictMark';
import { AppText } from '@/components/ui/AppText';
import { Headword } from '@/components/word/Headword';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { Word } from '@/lib/corpus/types';
import { addStressMark } from '@/lib/text/stress';
import { transliterateWord } from '@/lib/text/transliterate';

interface ClueCardProps {
  word: Word;
  status: ItemStatus;
  showsMeaning: boolean;
}

export function ClueCard({ word, status, showsMeaning }: ClueCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusStyles = useStatusStyles();
  const { isTablet, isLandscape } = useWindowClass();
  const meaning = word.meaning[language];
  const maxFontSizeMultiplier = isTablet && isLandscape ? 1.2 : 1;
  const headwordProps = {
    testID: 'wordsearch-headword',
    variant: isTablet ? 'heading' : 'subheading',
    color: STATUS_TEXT_COLORS[status],
    maxFontSizeMultiplier,
  } as const;
  const detailProps = {
    variant: isTablet ? 'caption' : 'footnote',
    color: 'textMuted',
    maxFontSizeMultiplier,
  } as const;
  const labelKey = hasVerdict(status) ? status : 'idle';
  return (
    <View
      accessible
      testID="wordsearch-clue"
      aria-label={t(`wordsearch.clues.${labelKey}`, { headword: word.headword, meaning })}
      style={[styles.card, isTablet && styles.tabletCard, statusStyles[status]]}
    >
      {showsMeaning ? (
        <>
          <View style={styles.headwordRow}>
            <AppText {...headwordProps} style={!isTablet && styles.phoneHeadword}>
              {addStressMark(word.headword, word.stressIndex)}
            </AppText>
            {language === 'en' && (
              <AppText {...detailProps} numberOfLines={1} style={styles.transliteration}>
                {transliterateWord(word.headword)}
              </AppText>
            )}
          </View>
          <AppText {...detailProps} numberOfLines={2} style={!isTablet && styles.phoneMeaning}>
            {meaning}
          </AppText>
        </>
      ) : (
        <Headword word={word} maxFontSize={15} isCentered {...headwordProps} />
      )}
      {hasVerdict(status) && (
        <VerdictMark
          isCorrect={status === 'correct'}
          size={isTablet ? 22 : 16}
          style={styles.mark}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  tabletCard: { paddingHorizontal: SPACING.md },
  headwordRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  phoneHeadword: { fontSize: 15, lineHeight: 21 },
  transliteration: { flexShrink: 1 },
  phoneMeaning: { lineHeight: 14 },
  mark: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
