import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/dimensions';
import type { TextVariant } from '@/constants/typography';
import { usePalette } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A pressable row for lists inside cards and sheets. */
export function ListRow({
  title,
  titleVariant = 'bodyBold',
  subtitle,
  leading,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable pressedScale={0.985} style={[styles.row, style]} {...touchableProps}>
      {leading}
      <View style={styles.texts}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? <ChevronRight size={20} color={palette.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
