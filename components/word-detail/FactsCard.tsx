import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import type { TextVariant } from '@/constants/typography';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useLanguage } from '@/hooks/useLanguage';
import type { Word } from '@/lib/corpus/types';
import { transliterateWord } from '@/lib/text/transliterate';

interface FactRowProps {
  label: string;
  value: string;
  variant?: TextVariant;
  transliteration?: string;
}

interface FactsCardProps {
  word: Word;
}

function FactRow({
  label,
  value,
  variant = 'subheading',
  transliteration,
}: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText variant={variant}>{value}</AppText>
        {transliteration !== undefined && (
          <AppText variant="caption" color="textMuted">
            {transliteration}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The word's category, historical spelling, modern relative and difficulty. */
export function FactsCard({ word }: FactsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { category, historicalSpelling, modernRelative, difficulty } = word;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.category}>
        <AppText variant="bodyBold">{t(`word.categories.${category}.title`)}</AppText>
        <AppText variant="caption" color="textMuted">
          {t(`word.categories.${category}.description`)}
        </AppText>
      </View>
      {historicalSpelling !== undefined && (
        <FactRow label={t('word.historicalSpelling')} value={historicalSpelling} />
      )}
      {modernRelative !== undefined && (
        <FactRow
          label={t('word.modernRelative')}
          value={modernRelative}
          transliteration={language === 'en' ? transliterateWord(modernRelative) : undefined}
        />
      )}
      <FactRow
        label={t('word.difficulty')}
        value={t(`word.difficulties.${difficulty}`)}
        variant="bodyBold"
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { paddingVertical: 0 },
  category: { paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  label: { flexGrow: 1 },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}));
