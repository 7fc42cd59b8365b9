import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EraIllustration } from '@/components/ui/EraIllustration';
import { Entrance } from '@/components/ui/motion/Entrance';
import { RADIUS, SPACING } from '@/constants/dimensions';
import { createStyleHook } from '@/hooks/create-style-hook';
import type { EraId } from '@/lib/corpus/types';
import type { Frame } from '@/lib/geometry';

import { EraCaption } from './EraCaption';

interface CardSlotProps {
  frame: Frame;
  /** The word's era, once the round is answered. */
  revealedEraId: EraId | undefined;
}

/** Lies under the word card. It repeats the correct era, whose row the feedback panel may cover. */
export function CardSlot({ frame, revealedEraId }: CardSlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (revealedEraId === undefined) {
    return (
      <View aria-hidden style={[styles.slot, styles.empty, frame]}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3} isCentered>
          {t('timeline.hint')}
        </AppText>
      </View>
    );
  }
  return (
    <Entrance
      accessible
      effect="fade"
      testID="timeline-answer"
      style={[styles.slot, styles.revealed, frame]}
    >
      <EraIllustration eraId={revealedEraId} style={styles.illustration} />
      <View style={styles.texts}>
        <AppText variant="overline" color="primary" maxFontSizeMultiplier={1.2}>
          {t('timeline.correctEra')}
        </AppText>
        <EraCaption eraId={revealedEraId} />
      </View>
    </Entrance>
  );
}

const useStyles = createStyleHook((palette) => ({
  slot: { position: 'absolute', borderRadius: RADIUS.card, borderWidth: 2 },
  empty: {
    justifyContent: 'center',
    padding: SPACING.lg,
    borderStyle: 'dashed',
    borderColor: palette.panelBorder,
  },
  revealed: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
  illustration: { width: '44%' },
  texts: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
