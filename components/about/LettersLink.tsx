import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

import { OLD_LETTERS } from './old-letters';

/** A card that shows the five letters and opens their guide. */
export function LettersLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TouchableCard
      aria-label={t('about.letters.title')}
      onPress={() => router.navigate('/about/letters')}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="subheading">{t('about.letters.title')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('about.letters.hint')}
          </AppText>
        </View>
        <ChevronRight size={20} color={palette.textMuted} />
      </View>
      <View style={styles.row}>
        {OLD_LETTERS.map(({ id, glyph }) => (
          <View key={id} style={styles.tile}>
            <AppText variant="title" color="error" isCentered>
              {glyph}
            </AppText>
          </View>
        ))}
      </View>
    </TouchableCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  tile: {
    flex: 1,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: palette.panel,
  },
}));
