import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { EDGE_HEIGHT_DP, RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';

import type { PageStep } from './SwipeablePage';

interface CardControlsProps {
  isFlipped: boolean;
  onFlip: () => void;
  onTurnPage: (step: PageStep) => void;
}

export function CardControls({ isFlipped, onFlip, onTurnPage }: CardControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ArrowLeft}
        label={t('sets.cards.previous')}
        onPress={() => onTurnPage(-1)}
        style={styles.arrow}
      />
      <Button
        label={t(isFlipped ? 'sets.cards.showHeadword' : 'sets.cards.showMeaning')}
        onPress={onFlip}
        style={styles.flipButton}
      />
      <IconButton
        icon={ArrowRight}
        label={t('sets.cards.next')}
        onPress={() => onTurnPage(1)}
        style={styles.arrow}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  flipButton: { flexGrow: 2, flexBasis: 184 },
  arrow: {
    flexGrow: 1,
    height: 'auto',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderBottomWidth: EDGE_HEIGHT_DP,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
