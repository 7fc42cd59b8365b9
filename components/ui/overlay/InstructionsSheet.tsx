import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Disc';
import { SPACING } from '@/constants/dimensions';
import { usePalette } from '@/hooks/useAppearance';

import { Sheet } from './Sheet';

interface InstructionsSheetProps {
  title: string;
  steps: readonly string[];
  onClose: () => void;
}

/** The numbered how-to-play steps behind a "?" button. */
export function InstructionsSheet({ title, steps, onClose }: InstructionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.gotIt')} onPress={onClose} />}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Disc size={34} color={palette.primaryContainer}>
            <AppText variant="subheading" color="primary" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </Disc>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
