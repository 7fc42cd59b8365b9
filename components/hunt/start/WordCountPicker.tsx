import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { HUNT_WORD_COUNTS, type HuntRequest } from '@/lib/hunt/hunt-request';
import { getHuntXp } from '@/lib/progress/hunt-rules';

interface WordCountPickerProps {
  wordCount: HuntRequest['wordCount'];
  onChange: (wordCount: HuntRequest['wordCount']) => void;
}

/** The hunt sizes, each with the XP that finishing it pays. */
export function WordCountPicker({ wordCount, onChange }: WordCountPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('hunt.start.wordCount')} style={styles.row}>
      {HUNT_WORD_COUNTS.map((count) => {
        const isSelected = count === wordCount;
        return (
          <TouchableCard
            key={count}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(count)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText
              variant="button"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {t('common.wordCount', { count })}
            </AppText>
            <AppText
              variant="footnoteBold"
              color="rewardText"
              maxFontSizeMultiplier={1.3}
              isCentered
            >
              {t('common.xpGain', { xp: getHuntXp({ found: count, status: 'finished' }) })}
            </AppText>
          </TouchableCard>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));
