import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FixedTheme } from '@/components/hunt/FixedTheme';
import { InstructionsSheet } from '@/components/ui/overlay/InstructionsSheet';
import { SPACING } from '@/constants/dimensions';
import { useHunt } from '@/hooks/hunt/useHuntStore';
import { useWindowClass } from '@/hooks/useWindowClass';

import { HudButton } from './HudButton';
import { HudLabel } from './HudLabel';

interface HudProps {
  hint: ReactNode;
  /** The radar and its buttons: below the hint in portrait, in the right corner in landscape. */
  children?: ReactNode;
}

/** The head-up display around the camera image: End hunt, the counter, help and a hint. */
export function Hud({ hint, children }: HudProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet, pageMargin } = useWindowClass();
  const { found, target } = useHunt((state) => state.hunt);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <SafeAreaView
      pointerEvents="box-none"
      style={[styles.frame, { paddingHorizontal: pageMargin }]}
    >
      <FixedTheme themeName="dark">
        <View pointerEvents="box-none" style={styles.header}>
          <HudButton icon={X} label={t('hunt.live.end')} onPress={() => router.back()} />
          <HudLabel text={t('hunt.live.found', { found, target })} />
          <HudButton
            icon={CircleQuestionMark}
            label={t('common.howToPlay')}
            onPress={() => setIsHelpOpen(true)}
          />
        </View>
        <View
          pointerEvents="box-none"
          style={[styles.footer, isLandscape && styles.landscapeFooter]}
        >
          <View pointerEvents="none" style={isLandscape && !isTablet && styles.narrowHint}>
            {hint}
          </View>
          <View pointerEvents="box-none" style={styles.controls}>
            {children}
          </View>
        </View>
      </FixedTheme>
      {isHelpOpen && (
        <InstructionsSheet
          title={t('hunt.title')}
          steps={t('hunt.instructions', { returnObjects: true })}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </SafeAreaView>
  );
}

/** Keeps the hint clear of the reticle on a phone in landscape. */
const NARROW_HINT_WIDTH_DP = 180;

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  footer: { alignItems: 'center', gap: SPACING.md },
  landscapeFooter: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  narrowHint: { maxWidth: NARROW_HINT_WIDTH_DP },
});
