import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Disc } from '@/components/ui/Disc';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import { usePalette } from '@/hooks/useAppearance';

interface NewWordSetCardProps {
  onPress: () => void;
}

/** The last cell of the set grid: a dashed outline that offers to create another set. */
export function NewWordSetCard({ onPress }: NewWordSetCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={styles.card}>
      <Disc size={56} color={palette.primary} style={styles.icon}>
        <Plus size={28} color={palette.onPrimary} />
      </Disc>
      <AppText variant="subheading" isCentered>
        {t('sets.newCard.title')}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('sets.newCard.message')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.panelBorder,
  },
  icon: { alignSelf: 'center', marginBottom: SPACING.xs },
}));
