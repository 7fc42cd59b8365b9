import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/dimensions';

import { IconButton } from './IconButton';

interface BackButtonProps {
  /** Draws a disc behind the icon, for use over an illustration. */
  hasSurface?: boolean;
}

export function BackButton({ hasSurface = false }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      hasSurface={hasSurface}
      onPress={() => router.back()}
      style={!hasSurface && styles.alignedToMargin}
    />
  );
}

const styles = StyleSheet.create({ alignedToMargin: { marginLeft: -SPACING.md } });
