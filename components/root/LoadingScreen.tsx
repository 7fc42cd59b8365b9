import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { usePalette } from '@/hooks/useAppearance';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <Wordmark fontSize={64} />
      <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
