import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarkPanel } from '@/components/ui/BarkPanel';
import { Card } from '@/components/ui/Card';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { useAppearance, usePalette } from '@/hooks/useAppearance';

import type { OldLetter } from './old-letters';

interface LetterCardProps {
  letter: OldLetter;
}

const MIN_TITLE_WIDTH_DP = 148;

export function LetterCard({ letter }: LetterCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { fontScale } = useAppearance();
  const { id, glyph, oldSpelling, modernSpelling } = letter;
  const [prefix, suffix] = oldSpelling.split(glyph);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <BarkPanel style={styles.glyphPanel}>
          <AppText
            variant="display"
            color="error"
            allowFontScaling={false}
            accessibilityLanguage="ru"
          >
            {glyph.toUpperCase() + glyph}
          </AppText>
        </BarkPanel>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH_DP * fontScale }]}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {t(`about.letters.${id}.name`)}
          </AppText>
          <AppText variant="captionBold" color="rewardText">
            {t(`about.letters.${id}.reading`)}
          </AppText>
        </View>
      </View>
      <AppText>{t(`about.letters.${id}.history`)}</AppText>
      <View
        accessible
        aria-label={t('about.letters.exampleLabel', { oldSpelling, modernSpelling })}
        style={styles.example}
      >
        <AppText variant="lead">
          {prefix}
          <AppText variant="heading" color="error" isNested>
            {glyph}
          </AppText>
          {suffix}
        </AppText>
        <ArrowRight size={18} color={palette.textMuted} />
        <AppText variant="lead" color="textMuted">
          {modernSpelling}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  glyphPanel: {
    width: 92,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: palette.background,
  },
}));
