import Focus from 'lucide-react-native/icons/focus';
import Pointer from 'lucide-react-native/icons/pointer';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { EraId } from '@/lib/corpus/types';

import { HuntIllustration } from './HuntIllustration';

interface HuntIntroProps {
  eraId?: EraId;
}

const STEPS = [
  { name: 'look', Icon: Rotate3d },
  { name: 'aim', Icon: Focus },
  { name: 'collect', Icon: Pointer },
] as const;

/** Explains the hunt with a picture of the chosen era and three steps. */
export function HuntIntro({ eraId = 'kievan-rus' }: HuntIntroProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isTablet } = useWindowClass();
  return (
    <Card style={styles.card}>
      <HuntIllustration eraId={eraId} />
      <View style={[styles.texts, isTablet && styles.tabletTexts]}>
        <AppText variant={isTablet ? 'heading' : 'subheading'}>{t('hunt.start.intro')}</AppText>
        {STEPS.map(({ name, Icon }) => (
          <View key={name} style={styles.step}>
            <Icon size={20} color={palette.primary} />
            <AppText
              variant={isTablet ? 'body' : 'caption'}
              color="textMuted"
              style={styles.stepText}
            >
              {t(`hunt.start.steps.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  texts: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tabletTexts: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepText: { flex: 1 },
});
